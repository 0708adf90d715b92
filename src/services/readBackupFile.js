import { AppError } from '../domain/AppError';
import { backupBatchSchema, getBatchFileName } from '../domain/backupFormat';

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

export function readBackupBatch(fileSystem, directory, batchIndex) {
  return readBackupFile(
    fileSystem,
    `${directory}/${getBatchFileName(batchIndex)}`,
    backupBatchSchema,
  );
}
