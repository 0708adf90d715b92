import {
  createDuplicateTimesheet,
  createEmptyTimesheet,
  createFollowUpTimesheet,
} from '../../src/services/drafts';
import { suggestJobNumber } from '../../src/services/jobNumbers';
import { updateSettings } from '../../src/services/settings';
import { saveTimesheet } from '../../src/services/timesheets';
import { buildMaterialLine } from '../../test-utils/builders';
import { setFakeTime } from '../../test-utils/clock';
import { openTestDatabase } from '../../test-utils/dependencies';
import {
  createSignedTimesheet,
  createTimesheet,
} from '../../test-utils/records';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

async function createTimesheets(jobNumbers) {
  for (const jobNumber of jobNumbers) {
    await createTimesheet(database, { jobNumber });
  }
}

async function saveFollowUp(timesheet) {
  return saveTimesheet(
    database,
    await createFollowUpTimesheet(database, timesheet.id),
  );
}

test.each([
  ['', [], null],
  ['K-', [], 'K-0001'],
  ['K-', ['K-0099', 'X-500'], 'K-0100'],
  ['', ['K-10', 'K-9'], 'K-11'],
  ['', ['999'], '1000'],
  ['K', ['K-0099'], 'K-0100'],
  ['AB', ['AB 0099'], 'AB 0100'],
  ['', ['041/2027'], '042/2027'],
  ['', ['117/27', '118/27'], '119/27'],
  ['', ['2027/27'], '2027/28'],
  ['27', ['27001', '88000'], '27002'],
])(
  'with prefix %j and jobs %j the next job number is %j',
  async (jobPrefix, jobNumbers, expected) => {
    setFakeTime('2027-01-09');
    await updateSettings(database, { jobPrefix });
    await createTimesheets(jobNumbers);

    expect(await suggestJobNumber(database)).toBe(expected);
  },
);

test('starts a new timesheet with the default break', async () => {
  await updateSettings(database, { defaultBreak: 45 });

  expect((await createEmptyTimesheet(database)).workerEntries).toMatchObject([
    { breakMinutes: 45 },
  ]);
});

test('duplicates the content as a draft of today without a job number', async () => {
  setFakeTime('2027-02-06T12:00');
  const { id } = await createSignedTimesheet(database, {
    workDescription: 'Wartung',
  });

  expect(await createDuplicateTimesheet(database, id)).toMatchObject({
    jobNumber: '',
    status: 'draft',
    billingDate: '2027-02-06',
    dayType: 'weekend',
    workDescription: 'Wartung',
  });
});

describe('follow-up', () => {
  test('copies location, workers and distance, but no description or materials', async () => {
    const source = await createSignedTimesheet(database, {
      distanceKm: 12,
      workDescription: 'Wartung',
      materialLines: [buildMaterialLine()],
    });

    expect(await saveFollowUp(source)).toMatchObject({
      status: 'draft',
      location: source.location,
      distanceKm: 12,
      totalMinutes: 480,
      workDescription: '',
      materialLines: [],
    });
  });

  test('appends the day number to a job number that ends like one', async () => {
    const source = await createTimesheet(database, { jobNumber: '2027-15' });

    expect(await saveFollowUp(source)).toMatchObject({
      jobNumber: '2027-15-2',
      billingDate: '2027-01-11',
    });
  });

  test.each([0, 1])(
    'continues the series from its timesheet at index %d',
    async index => {
      const source = await createTimesheet(database, { jobNumber: 'K-1042' });
      const series = [source, await saveFollowUp(source)];

      expect(await saveFollowUp(series[index])).toMatchObject({
        jobNumber: 'K-1042-3',
        billingDate: '2027-01-12',
      });
    },
  );

  test('skips a number that another timesheet uses', async () => {
    await createTimesheets(['K-1001-2']);

    expect(
      (await saveFollowUp(await createTimesheet(database))).jobNumber,
    ).toBe('K-1001-3');
  });

  test('does not disturb the next job number', async () => {
    await saveFollowUp(await createTimesheet(database));

    expect(await suggestJobNumber(database)).toBe('K-1002');
  });

  test('leaves its series when it is renumbered', async () => {
    const followUp = await saveFollowUp(await createTimesheet(database));

    expect(
      (await saveTimesheet(database, { ...followUp, jobNumber: 'K-1050' }))
        .baseJobNumber,
    ).toBeNull();
  });
});
