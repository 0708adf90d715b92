import { saveTimesheet } from '../../src/services/timesheets';
import { buildWorkerEntry } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import {
  createExportedTimesheet,
  createInvalidatedTimesheet,
  createSignedTimesheet,
  createTimesheet,
  listTimesheets,
} from '../../test-utils/records';
import {
  expectText,
  fillInputs,
  getButton,
  getPreviewHtml,
  openScreen,
  pressButtons,
} from '../../test-utils/userActions';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

test('names what an incomplete draft lacks and opens that step', async () => {
  await createTimesheet(database, {
    workerEntries: [buildWorkerEntry({ end: null })],
  });
  await openScreen(dependencies, /K-1001/);
  expectText('Arbeitszeit');

  await pressButtons('Ergänzen');

  expectText('Schritt 2 von 5');
});

test('lists the change in the red banner', async () => {
  await createInvalidatedTimesheet(database);

  await openScreen(dependencies, /K-1001/);

  expectText('12 km → 13 km');
});

test('marks an outdated export as "Älterer Stand"', async () => {
  await saveTimesheet(database, {
    ...(await createExportedTimesheet(dependencies)),
    distanceKm: 13,
  });

  await openScreen(dependencies, /K-1001/);

  expectText('Älterer Stand');
});

test('warns that deleting removes the signature and the PDFs', async () => {
  await createSignedTimesheet(database);

  await openScreen(dependencies, /K-1001/, 'Weitere Aktionen', 'Löschen');

  expectText(
    /Die Unterschrift und alle gespeicherten PDFs werden ebenfalls gelöscht/,
  );
});

test('keeps the timesheet when the deletion is cancelled', async () => {
  await createTimesheet(database);

  await openScreen(
    dependencies,
    /K-1001/,
    'Weitere Aktionen',
    'Löschen',
    'Abbrechen',
  );

  expect(await listTimesheets(database)).toHaveLength(1);
});

test('ends a duplicate on the detail screen of the new draft', async () => {
  await createSignedTimesheet(database);
  await openScreen(dependencies, /K-1001/, 'Weitere Aktionen', 'Duplizieren');
  await fillInputs({ Auftragsnummer: 'K-7' });

  await pressButtons(...Array(4).fill('Weiter'), 'Fertig');

  expectText('K-7');
  expect(getButton('Unterschreiben')).toBeOnTheScreen();
});

test('opens the signed version from the history', async () => {
  await createInvalidatedTimesheet(database);

  await openScreen(
    dependencies,
    /K-1001/,
    'Weitere Aktionen',
    'Verlauf',
    /Prüfcode/,
  );

  expect(getPreviewHtml()).toContain('12 km');
});

test('says so when an export file is missing', async () => {
  await createExportedTimesheet(dependencies);
  await dependencies.fileSystem.removePath(
    dependencies.fileSystem.documentDirectory,
  );

  await openScreen(dependencies, /K-1001/, /PDF mit Unterschrift/);

  expectText('PDF-Datei fehlt');
});
