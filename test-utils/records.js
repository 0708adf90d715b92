import fs from 'node:fs';
import {
  selectTimesheetIds,
  selectTimesheets,
} from '../src/database/timesheetRepository';
import { createId } from '../src/domain/ids';
import { saveClient } from '../src/services/clients';
import { createBackup } from '../src/services/createBackup';
import { importBackup } from '../src/services/importBackup';
import { inspectBackup } from '../src/services/inspectBackup';
import { shareTimesheet } from '../src/services/shareTimesheet';
import { signTimesheet } from '../src/services/signTimesheet';
import { getTimesheetPreview } from '../src/services/timesheetDocuments';
import { getTimesheet, saveTimesheet } from '../src/services/timesheets';
import { buildSignerInput, buildTimesheet } from './builders';

export function createClient(database, overrides) {
  return saveClient(database, { name: 'Beispiel GmbH', ...overrides });
}

export function createTimesheet(database, overrides) {
  return saveTimesheet(database, buildTimesheet(overrides));
}

export async function createSignedTimesheet(
  database,
  overrides,
  signerOverrides,
) {
  const { id } = await createTimesheet(database, overrides);
  await signTimesheet(database, id, buildSignerInput(signerOverrides));
  return getTimesheet(database, id);
}

/** Shares the current version. `confirmCompletion` answers "PDF gesendet?". */
export async function exportTimesheet(
  dependencies,
  timesheetId,
  confirmCompletion,
) {
  const preview = await getTimesheetPreview(dependencies, { timesheetId });
  return shareTimesheet(dependencies, preview, confirmCompletion);
}

export async function createExportedTimesheet(dependencies, overrides) {
  const { id } = await createSignedTimesheet(dependencies.database, overrides);
  await exportTimesheet(dependencies, id);
  return getTimesheet(dependencies.database, id);
}

export async function getStatus(database, timesheetId) {
  return (await getTimesheet(database, timesheetId)).status;
}

export async function listTimesheets(database) {
  return selectTimesheets(database, await selectTimesheetIds(database));
}

export function ignoreProgress() {}

/** Returns the file at `filePath` in the shape of the `pickDocument` adapter. */
export function toPickedDocument({ fileSystem }, filePath) {
  return {
    sizeBytes: fs.statSync(filePath).size,
    saveTo: targetPath => fileSystem.copyFile(filePath, targetPath),
  };
}

/** Returns the path of a backup that has been saved outside the device. */
export async function createBackupFile(dependencies) {
  const { path } = await createBackup(dependencies, ignoreProgress);
  const savedPath = `${dependencies.fileSystem.cacheDirectory}-${createId()}.zip`;
  fs.copyFileSync(path, savedPath);
  return savedPath;
}

export async function restoreBackupFile(dependencies, archivePath) {
  const backup = await inspectBackup(
    dependencies,
    toPickedDocument(dependencies, archivePath),
    ignoreProgress,
  );
  return importBackup(dependencies, backup, ignoreProgress);
}

/** Signs at 12 km and then changes the distance to 13 km. */
export async function createInvalidatedTimesheet(database, overrides) {
  const timesheet = await createSignedTimesheet(database, {
    distanceKm: 12,
    ...overrides,
  });
  return saveTimesheet(database, { ...timesheet, distanceKm: 13 });
}
