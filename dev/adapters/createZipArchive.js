import { unzipSync, zipSync } from 'fflate';
import { AppError } from '../../src/domain/AppError';

function unzipBytes(bytes, options) {
  try {
    return unzipSync(bytes, options);
  } catch (error) {
    throw new AppError('archiveUnreadable', error.message, { cause: error });
  }
}

/** A `zipArchive` stand-in for the preview and the tests. Unlike the phone's, it works in memory. */
export function createZipArchive({ readBytes, writeBytes, listRelativePaths }) {
  return {
    async listEntries(archivePath) {
      const entries = [];
      unzipBytes(await readBytes(archivePath), {
        filter: ({ name, originalSize }) => {
          entries.push({ path: name, size: originalSize });
          return false;
        },
      });
      return entries;
    },

    async createArchive(sourceDirectory, archivePath, onProgress) {
      const files = {};
      for (const relativePath of await listRelativePaths(sourceDirectory)) {
        files[relativePath] = await readBytes(
          `${sourceDirectory}/${relativePath}`,
        );
      }
      await writeBytes(archivePath, zipSync(files, { level: 1 }));
      onProgress(1);
    },

    async extractArchive(archivePath, targetDirectory, onProgress) {
      for (const [relativePath, bytes] of Object.entries(
        unzipBytes(await readBytes(archivePath)),
      )) {
        if (!relativePath.endsWith('/')) {
          await writeBytes(`${targetDirectory}/${relativePath}`, bytes);
        }
      }
      onProgress(1);
    },
  };
}
