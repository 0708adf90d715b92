import { selectTimesheetIds } from '../../src/database/timesheetRepository';
import { formatSignatureChecksum } from '../../src/domain/signatureChecksum';
import { listClients, saveClient } from '../../src/services/clients';
import { getTimesheetPage } from '../../src/services/timesheetList';
import { getTimesheetDetails } from '../../src/services/timesheets';
import { openTestDatabase } from '../../test-utils/dependencies';
import {
  createClient,
  createInvalidatedTimesheet,
  createSignedTimesheet,
  createTimesheet,
} from '../../test-utils/records';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function findJobNumbers(filter) {
  const { rows } = await getTimesheetPage(database, filter);
  return rows.map(row => row.jobNumber);
}

describe('search', () => {
  beforeEach(async () => {
    const clientNamesByJobNumber = {
      A: 'Müller',
      B: 'Özdemir',
      C: 'Beispiel GmbH',
    };
    const locations = { A: 'Werkstraße 1', B: 'Rampe 7%', C: 'Halle 2' };
    for (const [jobNumber, name] of Object.entries(clientNamesByJobNumber)) {
      const client = await createClient(database, { name });
      await createSignedTimesheet(database, {
        jobNumber,
        clientId: client.id,
        location: locations[jobNumber],
      });
    }
  });

  test.each([
    ['müller', ['A']],
    ['MUELLER', ['A']],
    ['muller', ['A']],
    ['strasse', ['A']],
    ['öz', ['B']],
    ['beispiel halle', ['C']],
    ['beispiel rampe', []],
    ['%', ['B']],
    ['_', []],
  ])('%j finds %j', async (searchQuery, expected) => {
    expect(await findJobNumbers({ searchQuery })).toEqual(expected);
  });

  test('finds timesheets by the new name of a renamed client', async () => {
    const [client] = await listClients(database);

    await saveClient(database, { ...client, name: 'Zander' });

    expect(await findJobNumbers({ searchQuery: 'zander' })).toEqual(['C']);
  });

  test('finds a timesheet by the printed checksum of an earlier signature', async () => {
    const { id } = await createInvalidatedTimesheet(database);
    const { signatures } = await getTimesheetDetails(database, id);
    const searchQuery = formatSignatureChecksum(
      signatures[0].signatureChecksum,
    ).toLowerCase();

    expect(await findJobNumbers({ searchQuery })).toEqual(['K-1001']);
  });
});

test('lists the newest billing date first', async () => {
  await createTimesheet(database, {
    jobNumber: 'A',
    billingDate: '2027-01-09',
  });
  await createTimesheet(database, {
    jobNumber: 'B',
    billingDate: '2027-01-02',
  });

  expect(await findJobNumbers()).toEqual(['A', 'B']);
});

describe('with 60 timesheets on one date', () => {
  beforeEach(async () => {
    for (let index = 0; index < 60; index++) {
      await createTimesheet(database, { jobNumber: `K-${index}` });
    }
  });

  test('returns each timesheet on exactly one page', async () => {
    const firstPage = await getTimesheetPage(database);
    const secondPage = await getTimesheetPage(
      database,
      {},
      firstPage.nextCursor,
    );

    expect(
      [...firstPage.rows, ...secondPage.rows].map(row => row.id).reverse(),
    ).toEqual(await selectTimesheetIds(database));
  });

  test('sums the whole month on the first page', async () => {
    expect((await getTimesheetPage(database)).minutesByMonth).toEqual({
      '2027-01': 60 * 480,
    });
  });
});
