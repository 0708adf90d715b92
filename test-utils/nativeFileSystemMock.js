import { Platform } from 'react-native';

/** An in-memory react-native-fs with each platform's failures, for the adapters' own tests. */
export function createNativeFileSystemMock() {
  const files = new Map();
  const findPaths = path =>
    [...files.keys()].filter(key => key === path || key.startsWith(`${path}/`));

  function assertExists(path) {
    if (findPaths(path).length === 0) {
      throw new Error(`ENOENT: no such file or directory, open '${path}'`);
    }
  }

  const mock = {
    files,
    freeSpace: 0,
    resetStorage() {
      files.clear();
      mock.freeSpace = 10 ** 10;
    },
    getFSInfo: async () => ({ freeSpace: mock.freeSpace }),
    CachesDirectoryPath: '/cache',
    readdir: async path =>
      findPaths(path).map(key => key.slice(path.length + 1)),
    mkdir: async () => {},
    exists: async path => findPaths(path).length > 0,
    async stat(path) {
      assertExists(path);
      return { size: files.get(path).length };
    },
    async unlink(path) {
      assertExists(path);
      findPaths(path).forEach(key => files.delete(key));
    },
    async writeFile(path, content) {
      if (mock.freeSpace === 0) {
        throw new Error(
          Platform.OS === 'ios'
            ? `ENOENT: no such file or directory, open '${path}'`
            : 'write failed: ENOSPC',
        );
      }
      files.set(path, content);
    },
    async moveFile(sourcePath, targetPath) {
      assertExists(sourcePath);
      if (Platform.OS === 'ios' && files.has(targetPath)) {
        throw new Error('An item with the same name already exists.');
      }
      files.set(targetPath, files.get(sourcePath));
      files.delete(sourcePath);
    },
  };
  return mock;
}
