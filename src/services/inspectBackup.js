import { AppError } from '../domain/AppError';
import {
  BACKUP_FORMAT_VERSION,
  backupClientsSchema,
  backupSettingsSchema,
  CLIENTS_FILE_NAME,
  isUnsafeEntryPath,
  MANIFEST_FILE_NAME,
  manifestHeaderSchema,
  manifestSchema,
  SETTINGS_FILE_NAME,
} from '../domain/backupFormat';
import { sumBy } from '../domain/collections';
import { listImageUris } from '../domain/images';
import {
  BYTES_PER_MEGABYTE,
  MAX_BACKUP_ENTRY_MEGABYTES,
  MAX_BACKUP_MEGABYTES,
} from '../domain/limits';
import { toComparisonKey } from '../domain/text';
import { assertBackupFits } from './assertBackupFits';
import { listExportUris } from './backupRecords';
import { createTemporaryPath, discardPaths } from './files';
import { readBackupBatch, readBackupFile } from './readBackupFile';
import { savePickedDocument } from './savePickedDocument';

async function assertExtractable(fileSystem, entries) {
  for (const { path, size } of entries) {
    if (isUnsafeEntryPath(path)) {
      throw new AppError(
        'backupUnsafePath',
        `Entry leaves the archive: path=${path}`,
      );
    }
    if (size > MAX_BACKUP_ENTRY_MEGABYTES * BYTES_PER_MEGABYTE) {
      throw new AppError(
        'backupTooLarge',
        `Entry too large: path=${path}, size=${size}`,
      );
    }
  }
  if (!entries.some(({ path }) => path === MANIFEST_FILE_NAME)) {
    throw new AppError('backupForeign', `Archive has no ${MANIFEST_FILE_NAME}`);
  }
  await assertBackupFits(
    fileSystem,
    sumBy(entries, entry => entry.size),
  );
}

async function readManifest(fileSystem, directory) {
  const path = `${directory}/${MANIFEST_FILE_NAME}`;
  const { formatVersion } = await readBackupFile(
    fileSystem,
    path,
    manifestHeaderSchema,
    'backupForeign',
  );
  if (formatVersion > BACKUP_FORMAT_VERSION) {
    throw new AppError(
      'backupTooNew',
      `Unsupported backup: formatVersion=${formatVersion}`,
    );
  }
  return readBackupFile(fileSystem, path, manifestSchema);
}

function assertReferences(references, knownReferences) {
  const unknownReference = references.find(
    reference => reference !== null && !knownReferences.has(reference),
  );
  if (unknownReference) {
    throw new AppError(
      'backupDamaged',
      `Backup lacks a client or file: reference=${unknownReference}`,
    );
  }
}

/** Validates every batch and returns the counts of its records. */
async function validateTimesheets(
  fileSystem,
  { directory, manifest, clients },
  knownFileUris,
  onProgress,
) {
  const clientIds = new Set(clients.map(client => client.id));
  const jobNumberKeys = new Set();
  const timesheetIds = new Set();
  const counts = { timesheetCount: 0, signatureCount: 0, exportCount: 0 };
  for (let batchIndex = 0; batchIndex < manifest.batchCount; batchIndex++) {
    const timesheets = await readBackupBatch(fileSystem, directory, batchIndex);
    assertReferences(
      timesheets.map(({ clientId }) => clientId),
      clientIds,
    );
    assertReferences(listExportUris(timesheets), knownFileUris);
    for (const { id, jobNumber, signatures, exportRecords } of timesheets) {
      timesheetIds.add(id);
      jobNumberKeys.add(toComparisonKey(jobNumber));
      counts.timesheetCount += 1;
      counts.signatureCount += signatures.length;
      counts.exportCount += exportRecords.length;
    }
    onProgress((batchIndex + 1) / manifest.batchCount);
  }
  if (Math.min(timesheetIds.size, jobNumberKeys.size) < counts.timesheetCount) {
    throw new AppError(
      'backupDamaged',
      `Backup repeats an id or jobNumber: timesheetCount=${counts.timesheetCount}`,
    );
  }
  return counts;
}

async function validateBackup(fileSystem, directory, entries, onProgress) {
  const manifest = await readManifest(fileSystem, directory);
  const settings = await readBackupFile(
    fileSystem,
    `${directory}/${SETTINGS_FILE_NAME}`,
    backupSettingsSchema,
  );
  const clients = await readBackupFile(
    fileSystem,
    `${directory}/${CLIENTS_FILE_NAME}`,
    backupClientsSchema,
  );
  const knownFileUris = new Set([
    ...entries.map(entry => entry.path),
    ...manifest.missingFileUris,
  ]);
  assertReferences(listImageUris(settings, clients), knownFileUris);
  const backup = { directory, manifest, settings, clients };
  const counts = await validateTimesheets(
    fileSystem,
    backup,
    knownFileUris,
    onProgress,
  );
  return { ...backup, counts: { ...counts, clientCount: clients.length } };
}

/**
 * Extracts and validates the whole of a picked `document` without changing any data.
 * Returns the input of `importBackup`; `discardBackup` removes its extracted files.
 */
export async function inspectBackup(
  { fileSystem, zipArchive },
  document,
  onProgress,
) {
  const archivePath = await savePickedDocument(fileSystem, document, {
    fileExtension: '.zip',
    maxMegabytes: MAX_BACKUP_MEGABYTES,
    errorCode: 'backupTooLarge',
  });
  const directory = createTemporaryPath(fileSystem);
  try {
    const entries = await zipArchive.listEntries(archivePath);
    await assertExtractable(fileSystem, entries);
    await zipArchive.extractArchive(archivePath, directory, progress =>
      onProgress(progress / 2),
    );
    return await validateBackup(fileSystem, directory, entries, progress =>
      onProgress(0.5 + progress / 2),
    );
  } catch (error) {
    await discardPaths(fileSystem, [directory]);
    throw error;
  } finally {
    await discardPaths(fileSystem, [archivePath]);
  }
}

export function discardBackup(fileSystem, backup) {
  return discardPaths(fileSystem, [backup.directory]);
}
