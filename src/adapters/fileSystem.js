import RNFS from 'react-native-fs';
import { AppError } from '../domain/AppError';
import { getParentDirectory } from './fileUrls';

// Both systems refuse writes before the reported free space reaches zero.
const MIN_FREE_BYTES = 50 * 1024 * 1024;

async function getFreeBytes() {
  return (await RNFS.getFSInfo()).freeSpace;
}

/** iOS reports a full disk as ENOENT or as a missing output file, so the free space decides. */
export async function rethrowWriteError(error) {
  if (/ENOSPC/.test(error.message) || (await getFreeBytes()) < MIN_FREE_BYTES) {
    throw new AppError('storageFull', error.message, { cause: error });
  }
  throw error;
}

async function removePath(path) {
  // unlink rejects a missing path.
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

async function createFile(targetPath, writeTarget) {
  try {
    await RNFS.mkdir(getParentDirectory(targetPath));
    // Copying or moving onto an existing file fails on iOS.
    await removePath(targetPath);
    await writeTarget();
  } catch (error) {
    await rethrowWriteError(error);
  }
}

/** Every write creates the parent directories and replaces an existing file. */
export const fileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  getFreeBytes,
  removePath,
  pathExists: path => RNFS.exists(path),
  getFileSize: async path => Number((await RNFS.stat(path)).size),
  listFileNames: async directory =>
    (await RNFS.exists(directory)) ? RNFS.readdir(directory) : [],
  readFile: (path, encoding) => RNFS.readFile(path, encoding),
  writeFile: (path, content, encoding) =>
    createFile(path, () => RNFS.writeFile(path, content, encoding)),
  copyFile: (sourcePath, targetPath) =>
    createFile(targetPath, () => RNFS.copyFile(sourcePath, targetPath)),
  moveFile: (sourcePath, targetPath) =>
    createFile(targetPath, () => RNFS.moveFile(sourcePath, targetPath)),
};
