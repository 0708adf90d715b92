import RNFS from 'react-native-fs';
import { listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import { zipArchive } from '../../src/adapters/zipArchive';

jest.mock('react-native-fs', () =>
  require('../../test-utils/nativeFileSystemMock').createNativeFileSystemMock(),
);
jest.mock('react-native-zip-archive', () => ({
  listContents: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const removeSubscription = jest.fn();

beforeEach(() => {
  RNFS.resetStorage();
  jest.resetAllMocks();
  subscribe.mockReturnValue({ remove: removeSubscription });
});

test('forwards the progress events of the library', async () => {
  const onProgress = jest.fn();
  zip.mockImplementation(async () =>
    subscribe.mock.lastCall[0]({ progress: 0.5, filePath: '/a.zip' }),
  );

  await zipArchive.createArchive('/source', '/a.zip', onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('unsubscribes after a failure', async () => {
  zip.mockRejectedValue(new Error('ERR_ZIP'));

  await expect(
    zipArchive.createArchive('/source', '/a.zip', jest.fn()),
  ).rejects.toThrow('ERR_ZIP');

  expect(removeSubscription).toHaveBeenCalled();
});

test('reports a corrupt archive as archiveUnreadable', async () => {
  listContents.mockRejectedValue(new Error('Zip headers not found'));

  await expect(zipArchive.listEntries('/a.zip')).rejects.toMatchObject({
    code: 'archiveUnreadable',
  });
});

test('reports a failed extraction on a full disk as storageFull', async () => {
  RNFS.freeSpace = 0;
  unzip.mockRejectedValue(new Error('ERR_UNZIP'));

  await expect(
    zipArchive.extractArchive('/a.zip', '/target', jest.fn()),
  ).rejects.toMatchObject({ code: 'storageFull' });
});
