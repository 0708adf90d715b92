import { addMilliseconds } from 'date-fns/addMilliseconds';
import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';
import { selectUsedJobNumbers } from '../../src/database/jobNumberQueries';
import { insertSignatures } from '../../src/database/signatureRepository';
import { insertTimesheets } from '../../src/database/timesheetRepository';
import { findSettingsToImport } from '../../src/domain/backupImport';
import { createSignature } from '../../src/domain/signature';
import { hasValidSignature } from '../../src/domain/status';
import { STANDARD_TEMPLATE } from '../../src/domain/template';
import { createDraft } from '../../src/domain/timesheet';
import { addDerivedMinutes } from '../../src/domain/workingTime';
import { listClients, saveClient } from '../../src/services/clients';
import { getSettings, updateSettings } from '../../src/services/settings';

const SIGNATURE_STROKES = [
  '0,92 14,58 34,2 40,0 36,50 38,78 46,66 72,6 80,2 76,56 76,88 82,88',
  '98,88',
  '152,4 142,44 130,96',
  '126,20 150,2 186,4 188,30 146,46 178,48 180,76 132,96 122,88 190,84 214,62 202,54 192,80 214,88 230,54 232,66 248,56 240,86 256,82 284,56 264,58 258,84 276,78 286,54 272,116 250,116 256,96 312,76 318,56 302,58 300,88 324,78 336,54 338,66 354,56 346,86 372,76 404,56',
].map(stroke =>
  stroke.split(' ').map(point => {
    const [x, y] = point.split(',').map(Number);
    return { x, y };
  }),
);

function buildTimesheetRecord(
  { signerName = 'Maria Berger', remark = '', ...values },
  client,
  index,
) {
  const draft = createDraft({ clientId: client?.id ?? null, ...values }, null);
  const baseTime = min([`${draft.billingDate}T15:42`, subHours(new Date(), 1)]);
  const createdAt = addMilliseconds(baseTime, index).toISOString();
  const { status = draft.status, dayType = draft.dayType } = values;
  const timesheet = addDerivedMinutes({
    ...draft,
    status,
    dayType,
    createdAt,
    updatedAt: createdAt,
  });
  if (status === 'draft') {
    return { timesheet, signatures: [] };
  }
  const valid = hasValidSignature(timesheet);
  const signature = createSignature({
    timesheet: valid
      ? timesheet
      : { ...timesheet, distanceKm: Math.abs(timesheet.distanceKm - 1) },
    client,
    signerName,
    remark,
    strokes: SIGNATURE_STROKES,
    signedAt: createdAt,
  });
  return { timesheet, signatures: [{ ...signature, valid }] };
}

/**
 * Stores plain descriptions of records, and skips names and job numbers that exist. A
 * timesheet names its client by `clientName`, and gets the signature that its `status` implies.
 */
export async function insertRecords(
  database,
  { settings = {}, clients = [], timesheets = [] },
) {
  await updateSettings(
    database,
    findSettingsToImport(settings, await getSettings(database)),
  );
  const clientsByName = new Map(
    (await listClients(database)).map(client => [client.name, client]),
  );
  for (const client of clients.filter(({ name }) => !clientsByName.has(name))) {
    const template = client.template && {
      ...STANDARD_TEMPLATE,
      ...client.template,
    };
    clientsByName.set(
      client.name,
      await saveClient(database, { ...client, template }),
    );
  }
  const usedJobNumbers = new Set(
    await selectUsedJobNumbers(
      database,
      timesheets.map(({ jobNumber }) => jobNumber),
    ),
  );
  const records = timesheets
    .filter(({ jobNumber }) => !usedJobNumbers.has(jobNumber))
    .map((values, index) =>
      buildTimesheetRecord(
        values,
        clientsByName.get(values.clientName) ?? null,
        index,
      ),
    );
  await database.runInTransaction(async transaction => {
    await insertTimesheets(
      transaction,
      records.map(({ timesheet }) => timesheet),
    );
    await insertSignatures(
      transaction,
      records.flatMap(({ signatures }) => signatures),
    );
  });
}
