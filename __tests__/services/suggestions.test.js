import { createWorkerEntry } from '../../src/domain/timesheet';
import {
  getSuggestions,
  suggestSignerName,
} from '../../src/services/suggestions';
import { saveTimesheet } from '../../src/services/timesheets';
import { buildMaterialLine, buildWorkerEntry } from '../../test-utils/builders';
import { openTestDatabase } from '../../test-utils/dependencies';
import {
  createClient,
  createSignedTimesheet,
  createTimesheet,
} from '../../test-utils/records';

let database;
let clientId;

beforeEach(async () => {
  database = await openTestDatabase();
  clientId = (await createClient(database)).id;
});

function loadSuggestions(timesheetId = null) {
  return getSuggestions(database, { timesheetId, clientId });
}

test("offers each of the client's locations once, with its latest distance", async () => {
  await createTimesheet(database, {
    jobNumber: 'A',
    clientId,
    location: 'halle',
    distanceKm: 9,
    billingDate: '2027-01-04',
  });
  await createTimesheet(database, {
    jobNumber: 'B',
    clientId,
    location: 'Halle',
    distanceKm: 12,
  });

  expect((await loadSuggestions()).locations).toMatchObject([
    { location: 'Halle', distanceKm: 12 },
  ]);
});

test("omits other clients' locations", async () => {
  await createTimesheet(database);

  expect((await loadSuggestions()).locations).toEqual([]);
});

test('omits the values of the timesheet being edited', async () => {
  const { id } = await createTimesheet(database, { clientId });

  expect(await loadSuggestions(id)).toEqual({
    locations: [],
    workers: [],
    materials: [],
    workerEntryLists: [],
  });
});

test('skips the workers of an incomplete draft', async () => {
  await createTimesheet(database, {
    jobNumber: 'A',
    clientId,
    workerEntries: [buildWorkerEntry({ travelMinutes: 40 })],
  });
  await createTimesheet(database, {
    jobNumber: 'B',
    clientId,
    billingDate: '2027-01-09',
    workerEntries: [createWorkerEntry()],
  });

  expect((await loadSuggestions()).workerEntryLists).toMatchObject([
    [{ name: 'Jonas Weber', start: '07:00', travelMinutes: 40 }],
  ]);
});

test("lists the client's materials before more recent ones", async () => {
  await createTimesheet(database, {
    jobNumber: 'A',
    clientId,
    materialLines: [buildMaterialLine({ description: 'Kabel' })],
  });
  await createTimesheet(database, {
    jobNumber: 'B',
    billingDate: '2027-01-09',
    materialLines: [buildMaterialLine({ description: 'Rohr' })],
  });

  expect((await loadSuggestions()).materials).toMatchObject([
    { description: 'Kabel', unit: 'm' },
    { description: 'Rohr' },
  ]);
});

test("offers the client's last signer", async () => {
  await createSignedTimesheet(
    database,
    { jobNumber: 'A', clientId },
    { signerName: 'Sven Petersen' },
  );
  await createSignedTimesheet(database, { jobNumber: 'B' });

  expect(await suggestSignerName(database, clientId)).toBe('Sven Petersen');
});

test('offers no signer without a client', async () => {
  await createSignedTimesheet(database);

  expect(await suggestSignerName(database, null)).toBeNull();
});

test('offers no signer who signed for another client', async () => {
  const timesheet = await createSignedTimesheet(database);

  await saveTimesheet(database, { ...timesheet, clientId });

  expect(await suggestSignerName(database, clientId)).toBeNull();
});
