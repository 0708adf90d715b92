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

function buildSignatureStrokes() {
  const points = Array.from({ length: 140 }, (_, index) => ({
    x: index * 2.2 + 13 * Math.cos(index * 0.42),
    y: (12 + 34 * Math.abs(Math.cos(index / 21))) * Math.sin(index * 0.42),
  }));
  return [points];
}

function buildTimesheetRecord(
  { signerName = 'Maria Berger', remark = '', ...values },
  client,
  index,
) {
  const draft = createDraft({ clientId: client?.id ?? null, ...values }, null);
  const createdAt = new Date(
    new Date(`${draft.billingDate}T15:42`).getTime() + index,
  ).toISOString();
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
    strokes: buildSignatureStrokes(),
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
