import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { AppError } from '../domain/AppError';
import { fileSystem, rethrowWriteError } from './fileSystem';
import { getParentDirectory, toFilePath } from './fileUrls';

async function saveDocument(uri, targetPath) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  // keepLocalCopy resolves on failure too.
  if (copy.status === 'error') {
    await rethrowWriteError(new AppError('documentUnreadable', copy.copyError));
  }
  const copyPath = toFilePath(copy.localUri);
  try {
    await fileSystem.moveFile(copyPath, targetPath);
  } finally {
    // Each copy lies in a directory of its own.
    await fileSystem.removePath(getParentDirectory(copyPath));
  }
}

/**
 * Returns `{ sizeBytes, saveTo(targetPath) }`, or null on cancel. `sizeBytes` is null
 * when the provider reports none. `fileType` is 'pdf' or 'allFiles'.
 */
export async function pickDocument(fileType) {
  try {
    const [{ uri, size }] = await pick({ type: [types[fileType]] });
    return {
      sizeBytes: size,
      saveTo: targetPath => saveDocument(uri, targetPath),
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
