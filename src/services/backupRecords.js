import { selectExports } from '../database/exportRepository';
import { selectSignatures } from '../database/signatureRepository';
import { selectTimesheets } from '../database/timesheetRepository';
import { AppError } from '../domain/AppError';
import { groupBy } from '../domain/collections';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES } from '../domain/limits';

/** Returns the timesheets as a backup holds them: with `signatures` and `exportRecords`, oldest first. */
export async function loadTimesheetsWithHistory(database, timesheetIds) {
  const groupByTimesheet = records =>
    groupBy(records.reverse(), record => record.timesheetId);
  const signatures = groupByTimesheet(
    await selectSignatures(database, timesheetIds),
  );
  const exportRecords = groupByTimesheet(
    await selectExports(database, timesheetIds),
  );
  return (await selectTimesheets(database, timesheetIds)).map(timesheet => ({
    ...timesheet,
    signatures: signatures.get(timesheet.id) ?? [],
    exportRecords: exportRecords.get(timesheet.id) ?? [],
  }));
}

export function listExportUris(timesheets) {
  return timesheets.flatMap(({ exportRecords }) =>
    exportRecords.map(record => record.fileUri),
  );
}

/** Reads and validates one JSON file of an extracted backup. */
export async function readBackupFile(
  fileSystem,
  path,
  schema,
  errorCode = 'backupDamaged',
) {
  try {
    return schema.parse(JSON.parse(await fileSystem.readFile(path, 'utf8')));
  } catch (error) {
    throw new AppError(errorCode, `Invalid backup file: path=${path}`, {
      cause: error,
    });
  }
}

/** Checks the uncompressed size of a backup against the limit and the free space. */
export async function assertBackupFits(fileSystem, sizeBytes) {
  if (sizeBytes > MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new AppError(
      'backupTooLarge',
      `Backup too large: sizeBytes=${sizeBytes}`,
    );
  }
  const freeBytes = await fileSystem.getFreeBytes();
  if (sizeBytes > freeBytes) {
    throw new AppError(
      'storageFull',
      `Backup does not fit: sizeBytes=${sizeBytes}, freeBytes=${freeBytes}`,
    );
  }
}
