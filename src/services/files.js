import { AppError } from '../domain/AppError';
import { createId } from '../domain/ids';
import { BYTES_PER_MEGABYTE } from '../domain/limits';

/** The `ownerId` of shared files that hold the data of several timesheets. */
export const REPORT_OWNER_ID = 'reports';

/** The database holds relative paths, because iOS moves the document directory on updates. */
export function resolveStoredPath(fileSystem, relativePath) {
  return `${fileSystem.documentDirectory}/${relativePath}`;
}

/** Returns an unused path for a file or directory that lasts until the next start at most. */
export function createTemporaryPath(fileSystem, fileExtension = '') {
  return `${fileSystem.cacheDirectory}/temporary/${createId()}${fileExtension}`;
}

/**
 * Returns an unused path from which a file can be shared as `fileName`. The Android
 * FileProvider of react-native-share exposes the cache directory only. The file
 * stays until the next start, because the target app reads it later.
 */
export function createSharePath(fileSystem, ownerId, fileName) {
  return `${fileSystem.cacheDirectory}/share/${ownerId}/${createId()}/${fileName}`;
}

export function removeSharedCopies(fileSystem, ownerId) {
  return fileSystem.removePath(`${fileSystem.cacheDirectory}/share/${ownerId}`);
}

export async function removeTemporaryFiles(fileSystem) {
  await fileSystem.removePath(`${fileSystem.cacheDirectory}/temporary`);
  await fileSystem.removePath(`${fileSystem.cacheDirectory}/share`);
}

/** Removes `paths` after a failure, without replacing that failure's error. */
export async function discardPaths(fileSystem, paths) {
  await Promise.allSettled(paths.map(path => fileSystem.removePath(path)));
}

/** Saves the result of `pickDocument` to a temporary path, unless it exceeds `maxMegabytes`. */
export async function savePickedDocument(
  fileSystem,
  document,
  { fileExtension, maxMegabytes, errorCode },
) {
  function assertSize(sizeBytes) {
    if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
      throw new AppError(
        errorCode,
        `File too large: sizeBytes=${sizeBytes}, maxMegabytes=${maxMegabytes}`,
      );
    }
  }
  assertSize(document.sizeBytes ?? 0);
  const path = createTemporaryPath(fileSystem, fileExtension);
  await document.saveTo(path);
  assertSize(await fileSystem.getFileSize(path));
  return path;
}

/** Returns whether the share completed. `confirmCompletion` decides an unknown outcome. */
export async function shareAndConfirm(shareFile, file, confirmCompletion) {
  const outcome = await shareFile(file);
  return outcome === 'unknown'
    ? Boolean(await confirmCompletion())
    : outcome === 'completed';
}
