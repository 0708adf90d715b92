import { createBackup, shareBackup } from '../../src/services/createBackup';
import { createFollowUpTimesheet } from '../../src/services/drafts';
import { importPhoto } from '../../src/services/images';
import { getSettings, updateSettings } from '../../src/services/settings';
import {
  getTimesheetDetails,
  saveTimesheet,
} from '../../src/services/timesheets';
import {
  buildFormTemplate,
  buildMaterialLine,
  buildWorkerEntry,
} from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import {
  createBackupFile,
  createClient,
  createExportedTimesheet,
  createInvalidatedTimesheet,
  createTimesheet,
  ignoreProgress,
  listTimesheets,
  restoreBackupFile,
} from '../../test-utils/records';
import { listStoredFiles, readStoredState } from '../../test-utils/storedState';

let source;
let target;

beforeEach(async () => {
  source = await createTestDependencies();
  target = await createTestDependencies();
});

async function transferBackup() {
  return restoreBackupFile(target, await createBackupFile(source));
}

test('restores every row and file on an empty device', async () => {
  await updateSettings(source.database, {
    companyName: 'Weber',
    holidayState: 'BY',
    logoUri: await importPhoto(source, 'logo'),
  });
  const client = await createClient(source.database, {
    template: buildFormTemplate({
      backgroundImageUri: await importPhoto(source, 'form'),
    }),
  });
  const { id } = await createExportedTimesheet(source, {
    clientId: client.id,
    workerEntries: [
      buildWorkerEntry({ qualification: 'Meister', travelMinutes: 40 }),
    ],
    materialLines: [buildMaterialLine()],
  });
  await saveTimesheet(
    source.database,
    await createFollowUpTimesheet(source.database, id),
  );
  await createInvalidatedTimesheet(source.database, { jobNumber: 'K-2' });
  const expected = await readStoredState(source);

  await transferBackup();

  expect(await readStoredState(target)).toEqual({
    ...expected,
    settings: [{ ...expected.settings[0], lastBackupAt: expect.any(String) }],
  });
});

test('restores more timesheets than one batch holds', async () => {
  for (let index = 0; index < 51; index++) {
    await createTimesheet(source.database, { jobNumber: `K-${index}` });
  }

  expect((await transferBackup()).counts.timesheetCount).toBe(51);
});

test('changes nothing on a second import', async () => {
  await createExportedTimesheet(source);
  const archivePath = await createBackupFile(source);
  await restoreBackupFile(target, archivePath);
  const expected = await readStoredState(target);

  await restoreBackupFile(target, archivePath);

  expect(await readStoredState(target)).toEqual(expected);
});

test('keeps and reports a timesheet that differs', async () => {
  const timesheet = await createTimesheet(source.database);
  await saveTimesheet(target.database, { ...timesheet, distanceKm: 13 });

  const report = await transferBackup();

  expect(report.differingTimesheets).toMatchObject([{ jobNumber: 'K-1001' }]);
  expect(await listTimesheets(target.database)).toMatchObject([
    { distanceKm: 13 },
  ]);
});

test('skips and reports a timesheet whose job number is in use', async () => {
  await createExportedTimesheet(source);
  await createTimesheet(target.database, { jobNumber: 'k-1001' });

  const report = await transferBackup();

  expect(report).toMatchObject({
    conflictingTimesheets: [{ jobNumber: 'K-1001' }],
    counts: { timesheetCount: 0 },
    copiedFileCount: 0,
  });
});

test("adds an existing timesheet's missing signatures and exports as history", async () => {
  const timesheet = await createExportedTimesheet(source);
  await saveTimesheet(target.database, timesheet);

  await transferBackup();

  expect(
    await getTimesheetDetails(target.database, timesheet.id),
  ).toMatchObject({
    timesheet: { status: 'draft' },
    signatures: [{ valid: false }],
    exportRecords: [{ signedVersion: true }],
  });
});

test('imports only the settings that still have their default', async () => {
  await updateSettings(source.database, {
    companyName: 'Alt',
    jobPrefix: 'K-',
  });
  await updateSettings(target.database, { companyName: 'Neu' });

  await transferBackup();

  expect(await getSettings(target.database)).toMatchObject({
    companyName: 'Neu',
    jobPrefix: 'K-',
  });
});

test('brings back a missing export file', async () => {
  await createExportedTimesheet(source);
  await transferBackup();
  await target.fileSystem.removePath(target.fileSystem.documentDirectory);

  await transferBackup();

  expect(listStoredFiles(target)).toEqual(listStoredFiles(source));
});

test('backs up the records of a device that has lost a file', async () => {
  await createExportedTimesheet(source);
  await source.fileSystem.removePath(source.fileSystem.documentDirectory);

  expect((await transferBackup()).counts).toMatchObject({
    timesheetCount: 1,
    exportCount: 1,
  });
});

test.each([
  ['completed', null, true],
  ['cancelled', null, false],
  ['unknown', true, true],
  ['unknown', false, false],
])(
  'a share that is %s with the answer %s counts as a backup: %s',
  async (outcome, answer, expected) => {
    source.shareFile.mockResolvedValue(outcome);

    await shareBackup(
      source,
      await createBackup(source, ignoreProgress),
      async () => answer,
    );

    expect((await getSettings(source.database)).lastBackupAt !== null).toBe(
      expected,
    );
  },
);
