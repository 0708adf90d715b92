import { createId } from '../domain/ids';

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

/** Returns null when `relativePath` is null or its file is missing. */
export async function readImageDataUri(fileSystem, relativePath) {
  if (!relativePath) {
    return null;
  }
  const path = resolveStoredPath(fileSystem, relativePath);
  if (!(await fileSystem.pathExists(path))) {
    return null;
  }
  const mimeType = relativePath.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await fileSystem.readFile(path, 'base64')}`;
}
