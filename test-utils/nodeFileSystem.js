import fs from 'node:fs';
import path from 'node:path';
import { createZipArchive } from '../dev/adapters/createZipArchive';

function prepareTarget(targetPath) {
  fs.mkdirSync(path.dirname(targetPath), { recursive: true });
  return targetPath;
}

/** Returns the relative paths of all files below `directory`, sorted. */
export function listFiles(directory) {
  if (!fs.existsSync(directory)) {
    return [];
  }
  return fs
    .readdirSync(directory, { recursive: true })
    .filter(relativePath =>
      fs.statSync(path.join(directory, relativePath)).isFile(),
    )
    .sort();
}

export const nodeZipArchive = createZipArchive({
  readBytes: async filePath => new Uint8Array(fs.readFileSync(filePath)),
  writeBytes: async (filePath, bytes) =>
    fs.writeFileSync(prepareTarget(filePath), bytes),
  listRelativePaths: async directory => listFiles(directory),
});

/** The interface of the `fileSystem` adapter on real files below `rootDirectory`. */
export function createNodeFileSystem(rootDirectory) {
  return {
    documentDirectory: `${rootDirectory}/documents`,
    cacheDirectory: `${rootDirectory}/cache`,
    getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
    pathExists: async filePath => fs.existsSync(filePath),
    getFileSize: async filePath => fs.statSync(filePath).size,
    listFileNames: async directory => listFiles(directory),
    readFile: async (filePath, encoding) => fs.readFileSync(filePath, encoding),
    writeFile: async (filePath, content, encoding) =>
      fs.writeFileSync(prepareTarget(filePath), content, encoding),
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(sourcePath, prepareTarget(targetPath)),
    moveFile: async (sourcePath, targetPath) =>
      fs.renameSync(sourcePath, prepareTarget(targetPath)),
    removePath: async filePath =>
      fs.rmSync(filePath, { recursive: true, force: true }),
  };
}
