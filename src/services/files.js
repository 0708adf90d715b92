import { createId } from '../domain/ids';

/** The `ownerId` of reports and backups, which hold the data of several timesheets. */
export const COLLECTION_OWNER_ID = 'collections';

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

/** Removes `paths` and never rejects, so that a cleanup cannot replace an earlier error. */
export async function discardPaths(fileSystem, paths) {
  await Promise.allSettled(paths.map(path => fileSystem.removePath(path)));
}
