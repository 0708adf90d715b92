import { AppError } from '../domain/AppError';
import { BYTES_PER_MEGABYTE } from '../domain/limits';
import { createTemporaryPath } from './files';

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
