import { saveClient } from '../../src/services/clients';
import { getTimesheetPreview } from '../../src/services/timesheetDocuments';
import {
  getTimesheetDetails,
  saveTimesheet,
} from '../../src/services/timesheets';
import { buildFormTemplate, buildTemplate } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import { getPageTexts } from '../../test-utils/pageTexts';
import {
  createClient,
  createInvalidatedTimesheet,
  createSignedTimesheet,
  createTimesheet,
  getStatus,
} from '../../test-utils/records';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

async function getPreviewText(timesheetId, signatureId) {
  const { pdfDocument } = await getTimesheetPreview(dependencies, {
    timesheetId,
    signatureId,
  });
  return getPageTexts(pdfDocument.html).join();
}

async function getFirstSignedText(timesheetId) {
  const { signatures } = await getTimesheetDetails(database, timesheetId);
  return getPreviewText(timesheetId, signatures.at(-1).id);
}

test('keeps the printed name and the status of a signed timesheet when its client is renamed', async () => {
  const client = await createClient(database);
  const { id } = await createSignedTimesheet(database, { clientId: client.id });

  await saveClient(database, { ...client, name: 'Zander' });

  expect(await getPreviewText(id)).toContain('Beispiel GmbH');
  expect(await getStatus(database, id)).toBe('signed');
});

test('never prints billing notes', async () => {
  const client = await createClient(database, { notes: 'Zahlt spät' });
  const { id } = await createTimesheet(database, { clientId: client.id });

  expect(await getPreviewText(id)).not.toContain('Zahlt spät');
});

test('draws no signature with data that changed after signing', async () => {
  const { id } = await createInvalidatedTimesheet(database);

  const { pdfDocument } = await getTimesheetPreview(dependencies, {
    timesheetId: id,
  });

  expect(pdfDocument.html).not.toMatch(/<svg|Maria Berger/);
});

test('prints an earlier version with its signed data and "Frühere Fassung"', async () => {
  const { id } = await createInvalidatedTimesheet(database);

  expect(await getFirstSignedText(id)).toMatch(
    /12 km.*Maria Berger.*Frühere Fassung/,
  );
});

test("prints an earlier version in the template of that version's client", async () => {
  const client = await createClient(database, {
    template: buildTemplate({ title: 'Regiebericht' }),
  });
  const timesheet = await createSignedTimesheet(database, {
    clientId: client.id,
  });

  await saveTimesheet(database, { ...timesheet, clientId: null });

  expect(await getFirstSignedText(timesheet.id)).toContain('Regiebericht');
});

test('falls back to the standard layout and says so when the form image is missing', async () => {
  const client = await createClient(database, {
    template: buildFormTemplate(),
  });
  const { id } = await createTimesheet(database, { clientId: client.id });

  const { pdfDocument } = await getTimesheetPreview(dependencies, {
    timesheetId: id,
  });

  expect(pdfDocument).toMatchObject({
    hasMissingImage: true,
    html: expect.stringContaining('ARBEITSZEITEN'),
  });
});
