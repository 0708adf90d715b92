import { fileSystem } from '../../src/adapters/fileSystem';
import RNFS from 'react-native-fs';

jest.mock('react-native-fs', () =>
  require('../../test-utils/nativeFileSystemMock').createNativeFileSystemMock(),
);

beforeEach(RNFS.resetStorage);

test('reports a failed write on a full disk as storageFull', async () => {
  RNFS.freeSpace = 0;

  await expect(fileSystem.writeFile('/a', 'x', 'utf8')).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('keeps the original error while there is free space', async () => {
  await expect(
    fileSystem.moveFile('/missing', '/a'),
  ).rejects.not.toHaveProperty('code');
});

test('ignores the removal of a missing path', async () => {
  await expect(fileSystem.removePath('/missing')).resolves.toBeUndefined();
});

test('replaces an existing target when moving', async () => {
  RNFS.files.set('/a', 'new').set('/b', 'old');

  await fileSystem.moveFile('/a', '/b');

  expect([...RNFS.files]).toEqual([['/b', 'new']]);
});

test('lists no files in a missing directory', async () => {
  expect(await fileSystem.listFileNames('/missing')).toEqual([]);
});
