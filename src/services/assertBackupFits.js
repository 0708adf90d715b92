import { AppError } from '../domain/AppError';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_MEGABYTES } from '../domain/limits';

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
