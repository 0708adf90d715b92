import { connectDatabase } from '../database/connectDatabase';
import { AppError } from '../domain/AppError';
import { removePendingFiles } from './deleteTimesheet';
import { removeTemporaryFiles } from './files';
import { removeUnusedImages } from './images';

function rethrowOpenError(error) {
  throw error instanceof AppError
    ? error
    : new AppError('databaseUnavailable', error.message, { cause: error });
}

/** Opens the database and removes leftover files. Returns `adapters` with `database` added. */
export async function startApp(adapters, { onCommit } = {}) {
  const database = await connectDatabase(adapters.openDatabase, {
    onCommit,
  }).catch(rethrowOpenError);
  const dependencies = { ...adapters, database };
  // A failed removal must not keep the app from starting; the next start repeats it.
  await Promise.allSettled([
    removeTemporaryFiles(adapters.fileSystem),
    removePendingFiles(dependencies),
    removeUnusedImages(dependencies),
  ]);
  return dependencies;
}
