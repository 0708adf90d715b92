import fc from 'fast-check';
import Papa from 'papaparse';
import { sumBy } from '../../src/domain/collections';
import { DAY_TYPES } from '../../src/domain/dayType';
import { formatDuration, formatHours } from '../../src/domain/formatting';
import { buildMonthlyCsv } from '../../src/domain/monthlyCsv';
import { createWorkerEntry } from '../../src/domain/timesheet';
import { importPhoto } from '../../src/services/images';
import {
  getMonthlyReport,
  getMonthlyReportDocument,
  shareMonthlyReportPdf,
} from '../../src/services/monthlyReport';
import { updateSettings } from '../../src/services/settings';
import { getTimesheetPage } from '../../src/services/timesheetList';
import { buildWorkerEntry } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import { getPageTexts } from '../../test-utils/pageTexts';
import {
  createClient,
  createInvalidatedTimesheet,
  createSignedTimesheet,
  createTimesheet,
  getStatus,
  ignoreProgress,
} from '../../test-utils/records';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

function loadReport(clientId) {
  return getMonthlyReport(database, { month: '2027-01', clientId });
}

async function buildReportDocument(clientId) {
  return getMonthlyReportDocument(
    dependencies,
    await loadReport(clientId),
    ignoreProgress,
  );
}

test('counts names that differ only in case or spacing as one worker', async () => {
  await createTimesheet(database, {
    workerEntries: ['e.yılmaz', 'E. YILMAZ', 'E. Yılmaz', 'E. Yılmaz'].map(
      name => buildWorkerEntry({ name }),
    ),
  });

  expect((await loadReport()).workerTotals).toMatchObject([
    { name: 'E. Yılmaz', minutes: 4 * 480 },
  ]);
});

test('counts a night shift wholly on its billing date', async () => {
  await createTimesheet(database, {
    billingDate: '2027-01-31',
    workerEntries: [buildWorkerEntry({ start: '22:00', end: '06:30' })],
  });

  expect((await loadReport()).totals.minutes).toBe(480);
  expect(
    (await getMonthlyReport(database, { month: '2027-02' })).totals.minutes,
  ).toBe(0);
});

test('splits the hours by day type', async () => {
  await createTimesheet(database, { dayType: 'holiday' });

  expect((await loadReport()).totals.minutesByDayType).toEqual({
    normal: 0,
    weekend: 0,
    holiday: 480,
  });
});

test('counts drafts and invalidated timesheets as unsigned', async () => {
  await createTimesheet(database, { jobNumber: 'A' });
  await createInvalidatedTimesheet(database, { jobNumber: 'B' });
  await createSignedTimesheet(database, { jobNumber: 'C' });

  expect((await loadReport()).totals).toMatchObject({
    unsignedCount: 2,
    unsignedMinutes: 960,
  });
});

test("keeps other clients' timesheets out of a narrowed document", async () => {
  const client = await createClient(database);
  await createTimesheet(database, { clientId: client.id });
  await createTimesheet(database, {
    jobNumber: 'FREMD-1',
    clientId: (await createClient(database, { name: 'Zander' })).id,
  });

  expect(
    getPageTexts((await buildReportDocument(client.id)).html).join(),
  ).not.toMatch(/FREMD|Zander/);
});

test('follows the summary with each timesheet in date order, signed or watermarked', async () => {
  await createTimesheet(database, {
    jobNumber: 'K-2',
    billingDate: '2027-01-20',
  });
  await createSignedTimesheet(database, { jobNumber: 'K-1' });

  expect(getPageTexts((await buildReportDocument()).html)).toEqual([
    expect.stringMatching(/Monatsübersicht.*K-1.*Unterschrieben.*K-2.*Entwurf/),
    expect.stringMatching(/Auftrag K-1.*Maria Berger/),
    expect.stringMatching(/Auftrag K-2.*UNSIGNIERT/),
  ]);
});

test('inlines an image once for all pages that show it', async () => {
  await updateSettings(database, {
    logoUri: await importPhoto(dependencies, 'logo'),
  });
  await createTimesheet(database, { jobNumber: 'K-1' });
  await createTimesheet(database, { jobNumber: 'K-2' });

  expect((await buildReportDocument()).html.match(/data:image/g)).toHaveLength(
    1,
  );
});

test('changes no status when the document is shared', async () => {
  const { id } = await createSignedTimesheet(database);

  await shareMonthlyReportPdf(
    dependencies,
    await loadReport(),
    await buildReportDocument(),
  );

  expect(await getStatus(database, id)).toBe('signed');
});

test('list, report, CSV and summary page agree to the minute', async () => {
  const times = fc
    .nat(1439)
    .map(minutes => formatDuration(minutes).padStart(5, '0'));
  const workers = fc.record({
    name: fc.constantFrom('Jonas', 'JONAS', 'Lena', ''),
    start: fc.option(times),
    end: times,
    breakMinutes: fc.nat(600),
  });
  const timesheets = fc.record({
    billingDate: fc.constantFrom(
      '2026-12-31',
      '2027-01-01',
      '2027-01-31',
      '2027-02-01',
    ),
    dayType: fc.constantFrom(...DAY_TYPES),
    workerEntries: fc.array(workers, { minLength: 1, maxLength: 4 }),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(timesheets, { maxLength: 30, size: 'max' }),
      async generatedTimesheets => {
        dependencies = await createTestDependencies();
        database = dependencies.database;
        await createTimesheet(database);
        for (const [index, values] of generatedTimesheets.entries()) {
          await createTimesheet(database, {
            ...values,
            jobNumber: `G-${index}`,
            workerEntries: values.workerEntries.map(createWorkerEntry),
          });
        }
        const listMinutes = (await getTimesheetPage(database)).minutesByMonth[
          '2027-01'
        ];
        const report = await loadReport();
        const csvRows = Papa.parse(buildMonthlyCsv(report.timesheets), {
          header: true,
          skipEmptyLines: true,
        }).data;

        expect(report.totals.minutes).toBe(listMinutes);
        expect(sumBy(report.workerTotals, worker => worker.minutes)).toBe(
          listMinutes,
        );
        expect(sumBy(csvRows, row => Number(row['Arbeitszeit (Min.)']))).toBe(
          listMinutes,
        );
        expect(getPageTexts((await buildReportDocument()).html)[0]).toContain(
          `Gesamtstunden ${formatHours(listMinutes)}`,
        );
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});
