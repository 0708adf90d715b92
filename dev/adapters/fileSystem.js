import { fromByteArray } from 'base64-js';
import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';
import { AppError } from '../../src/domain/AppError';
import { isSwitchOn } from '../public/previewState';

// Files live in IndexedDB under their absolute path, so they survive a reload.
const store = createStore('files', 'files');

export const byteStorage = {
  async readBytes(path) {
    const bytes = await get(path, store);
    if (!bytes) {
      throw new Error(`ENOENT: path=${path}`);
    }
    return bytes;
  },

  async writeBytes(path, bytes) {
    if (isSwitchOn('fillDisk')) {
      throw new AppError('storageFull', `ENOSPC: path=${path}`);
    }
    await set(path, bytes, store);
  },

  async listRelativePaths(directory) {
    const keyRange = IDBKeyRange.bound(`${directory}/`, `${directory}/\uffff`);
    const paths = await store('readonly', files =>
      promisifyRequest(files.getAllKeys(keyRange)),
    );
    return paths.map(path => path.slice(directory.length + 1));
  },
};

const { readBytes, writeBytes, listRelativePaths } = byteStorage;

async function copyFile(sourcePath, targetPath) {
  await writeBytes(targetPath, await readBytes(sourcePath));
}

async function removePath(path) {
  const relativePaths = await listRelativePaths(path);
  await delMany(
    [path, ...relativePaths.map(relativePath => `${path}/${relativePath}`)],
    store,
  );
}

export async function writeBlob(path, blob) {
  await writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
}

export const fileSystem = {
  documentDirectory: '/documents',
  cacheDirectory: '/cache',
  copyFile,
  removePath,
  listFileNames: listRelativePaths,
  getFreeBytes: async () =>
    isSwitchOn('fillDisk') ? 0 : (await navigator.storage.estimate()).quota,
  pathExists: async path => (await get(path, store)) !== undefined,
  getFileSize: async path => (await readBytes(path)).length,
  writeFile: (path, text) => writeBytes(path, new TextEncoder().encode(text)),

  async readFile(path, encoding) {
    const bytes = await readBytes(path);
    return encoding === 'base64'
      ? fromByteArray(bytes)
      : new TextDecoder().decode(bytes);
  },

  async moveFile(sourcePath, targetPath) {
    await copyFile(sourcePath, targetPath);
    await removePath(sourcePath);
  },
};
