import fs from 'node:fs';
import { deleteTimesheet } from '../../src/services/deleteTimesheet';
import { createTemporaryPath } from '../../src/services/files';
import { importPhoto, readImageDataUri } from '../../src/services/images';
import {
  getMonthlyReport,
  shareMonthlyCsv,
} from '../../src/services/monthlyReport';
import { updateSettings } from '../../src/services/settings';
import { shareExport } from '../../src/services/shareTimesheet';
import { startApp } from '../../src/services/startApp';
import { getTimesheetDetails } from '../../src/services/timesheets';
import { buildMaterialLine } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import { listFiles } from '../../test-utils/nodeFileSystem';
import {
  createBackupFile,
  createExportedTimesheet,
} from '../../test-utils/records';
import { listStoredFiles, readStoredState } from '../../test-utils/storedState';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

describe('deleteTimesheet', () => {
  test('removes every row and file of the timesheet, and nothing else', async () => {
    await createExportedTimesheet(dependencies, { jobNumber: 'K-1' });
    const originalState = await readStoredState(dependencies);
    const { id } = await createExportedTimesheet(dependencies, {
      materialLines: [buildMaterialLine()],
    });

    await deleteTimesheet(dependencies, id);

    expect(await readStoredState(dependencies)).toEqual(originalState);
  });

  test('removes the cached copies of its PDFs, of reports and of backups', async () => {
    const { id } = await createExportedTimesheet(dependencies);
    await createBackupFile(dependencies);
    await shareMonthlyCsv(
      dependencies,
      await getMonthlyReport(database, { month: '2027-01' }),
    );

    await deleteTimesheet(dependencies, id);

    expect(listFiles(dependencies.fileSystem.cacheDirectory)).toEqual([]);
  });
});

describe('startApp', () => {
  test('removes temporary files', async () => {
    const { fileSystem } = dependencies;
    await createExportedTimesheet(dependencies);
    await fileSystem.writeFile(createTemporaryPath(fileSystem), '', 'utf8');

    await startApp(dependencies);

    expect(listFiles(fileSystem.cacheDirectory)).toEqual([]);
  });

  test('removes only the images that nothing refers to', async () => {
    const logoUri = await importPhoto(dependencies, 'logo');
    await updateSettings(database, { logoUri });
    await importPhoto(dependencies, 'logo');

    await startApp(dependencies);

    expect(listStoredFiles(dependencies)).toEqual([logoUri]);
  });
});

describe('after the document directory has moved', () => {
  function moveDocumentDirectory() {
    const { fileSystem } = dependencies;
    fs.renameSync(
      fileSystem.documentDirectory,
      `${fileSystem.documentDirectory}-moved`,
    );
    fileSystem.documentDirectory += '-moved';
  }

  test('an image still opens', async () => {
    const imageUri = await importPhoto(dependencies, 'logo');

    moveDocumentDirectory();

    expect(await readImageDataUri(dependencies.fileSystem, imageUri)).toMatch(
      /^data:image\/png;base64,./,
    );
  });

  test('an export can still be shared', async () => {
    const { id } = await createExportedTimesheet(dependencies);
    const { exportRecords } = await getTimesheetDetails(database, id);
    moveDocumentDirectory();

    await shareExport(dependencies, exportRecords[0]);

    expect(dependencies.shareFile).toHaveBeenCalledTimes(2);
  });
});
