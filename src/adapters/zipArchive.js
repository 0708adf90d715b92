import {
  BEST_SPEED,
  listContents,
  subscribe,
  unzip,
  zip,
} from 'react-native-zip-archive';
import { AppError } from '../domain/AppError';
import { rethrowWriteError } from './fileSystem';

async function runWithProgress(task, onProgress) {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await task();
  } finally {
    subscription.remove();
  }
}

function createUnreadableError(error) {
  return new AppError('archiveUnreadable', error.message, { cause: error });
}

/** `onProgress` receives a fraction from 0 to 1. */
export const zipArchive = {
  /** Returns `{ path, size, isDirectory }` for each entry, without extracting. */
  async listEntries(archivePath) {
    try {
      return await listContents(archivePath);
    } catch (error) {
      throw createUnreadableError(error);
    }
  },

  createArchive(sourceDirectory, archivePath, onProgress) {
    return runWithProgress(
      () => zip(sourceDirectory, archivePath, BEST_SPEED),
      onProgress,
    ).catch(rethrowWriteError);
  },

  extractArchive(archivePath, targetDirectory, onProgress) {
    return runWithProgress(
      () => unzip(archivePath, targetDirectory),
      onProgress,
    ).catch(error => rethrowWriteError(createUnreadableError(error)));
  },
};
