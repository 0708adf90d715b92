import { selectClients } from '../database/clientRepository';
import { selectSettings } from '../database/settingsRepository';
import { selectTimesheetIds } from '../database/timesheetRepository';
import {
  BACKUP_FORMAT,
  BACKUP_FORMAT_VERSION,
  backupSettingsSchema,
  CLIENTS_FILE_NAME,
  getBatchFileName,
  MANIFEST_FILE_NAME,
  SETTINGS_FILE_NAME,
} from '../domain/backupFormat';
import { splitIntoBatches } from '../domain/collections';
import { getCurrentDate, getCurrentTimestamp } from '../domain/dates';
import { buildFileName } from '../domain/fileNames';
import { formatDate } from '../domain/formatting';
import { listImageUris } from '../domain/images';
import { assertBackupFits } from './assertBackupFits';
import { listExportUris, loadTimesheetsWithHistory } from './backupRecords';
import {
  COLLECTION_OWNER_ID,
  createSharePath,
  createTemporaryPath,
  discardPaths,
  removeSharedCopies,
  resolveStoredPath,
} from './files';
import { updateSettings } from './settings';
import { shareAndConfirm } from './shareAndConfirm';

const TIMESHEETS_PER_BATCH = 50;

/** Collects the files of a backup in `directory`, and tracks their size and the missing ones. */
function createBackupWriter(fileSystem, directory) {
  const writer = {
    sizeBytes: 0,
    missingFileUris: [],

    async writeJson(fileName, value) {
      const path = `${directory}/${fileName}`;
      await fileSystem.writeFile(path, JSON.stringify(value), 'utf8');
      writer.sizeBytes += await fileSystem.getFileSize(path);
    },

    async copyStoredFiles(fileUris) {
      for (const fileUri of fileUris) {
        const storedPath = resolveStoredPath(fileSystem, fileUri);
        if (await fileSystem.pathExists(storedPath)) {
          await fileSystem.copyFile(storedPath, `${directory}/${fileUri}`);
          writer.sizeBytes += await fileSystem.getFileSize(storedPath);
        } else {
          writer.missingFileUris.push(fileUri);
        }
      }
    },
  };
  return writer;
}

async function writeBackupFiles(database, writer, createdAt, onProgress) {
  const settings = await selectSettings(database);
  const clients = await selectClients(database);
  await writer.writeJson(
    SETTINGS_FILE_NAME,
    backupSettingsSchema.parse(settings),
  );
  await writer.writeJson(CLIENTS_FILE_NAME, clients);
  await writer.copyStoredFiles(listImageUris(settings, clients));

  const batches = splitIntoBatches(
    await selectTimesheetIds(database),
    TIMESHEETS_PER_BATCH,
  );
  for (const [batchIndex, timesheetIds] of batches.entries()) {
    const timesheets = await loadTimesheetsWithHistory(database, timesheetIds);
    await writer.writeJson(getBatchFileName(batchIndex), timesheets);
    await writer.copyStoredFiles(listExportUris(timesheets));
    onProgress((batchIndex + 1) / batches.length);
  }

  await writer.writeJson(MANIFEST_FILE_NAME, {
    format: BACKUP_FORMAT,
    formatVersion: BACKUP_FORMAT_VERSION,
    createdAt,
    batchCount: batches.length,
    missingFileUris: writer.missingFileUris,
  });
}

/** Writes the ZIP file and returns `{ path, createdAt, sizeBytes, missingFileCount }`. */
export async function createBackup(
  { database, fileSystem, zipArchive },
  onProgress,
) {
  // An earlier backup would take the space that this one needs.
  await removeSharedCopies(fileSystem, COLLECTION_OWNER_ID);
  const createdAt = getCurrentTimestamp();
  const directory = createTemporaryPath(fileSystem);
  const path = createSharePath(
    fileSystem,
    COLLECTION_OWNER_ID,
    buildFileName(['Stundensiegel', 'Sicherung', getCurrentDate()], 'zip'),
  );
  const writer = createBackupWriter(fileSystem, directory);
  try {
    await writeBackupFiles(database, writer, createdAt, progress =>
      onProgress(progress / 2),
    );
    await assertBackupFits(fileSystem, writer.sizeBytes);
    await zipArchive.createArchive(directory, `${directory}.zip`, progress =>
      onProgress(0.5 + progress / 2),
    );
    await fileSystem.moveFile(`${directory}.zip`, path);
  } finally {
    await discardPaths(fileSystem, [directory, `${directory}.zip`]);
  }
  return {
    path,
    createdAt,
    sizeBytes: await fileSystem.getFileSize(path),
    missingFileCount: writer.missingFileUris.length,
  };
}

/** Only a completed share counts as a backup. Returns whether it completed. */
export async function shareBackup(
  { database, shareFile },
  { path, createdAt },
  confirmCompletion,
) {
  const file = {
    path,
    mimeType: 'application/zip',
    subject: `Stundensiegel-Sicherung vom ${formatDate(createdAt)}`,
  };
  const isCompleted = await shareAndConfirm(shareFile, file, confirmCompletion);
  if (isCompleted) {
    await updateSettings(database, { lastBackupAt: createdAt });
  }
  return isCompleted;
}
