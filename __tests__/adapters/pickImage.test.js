import RNFS from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { pickImage } from '../../src/adapters/pickImage';

jest.mock('react-native-fs', () =>
  require('../../test-utils/nativeFileSystemMock').createNativeFileSystemMock(),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

beforeEach(RNFS.resetStorage);

function pickWithResult(result) {
  launchImageLibrary.mockResolvedValue(result);
  return pickImage({ maxSidePixels: 600 });
}

test('returns the picked image as a path with its size', async () => {
  const assets = [
    { uri: 'file:///tmp/a.png', width: 600, height: 200, fileSize: 9 },
  ];

  expect(await pickWithResult({ assets })).toEqual({
    path: '/tmp/a.png',
    width: 600,
    height: 200,
  });
});

test('asks for a downsized image in a compatible format', async () => {
  await pickWithResult({ didCancel: true });

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    maxWidth: 600,
    maxHeight: 600,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
});

test('returns null on cancel', async () => {
  expect(await pickWithResult({ didCancel: true })).toBeNull();
});

test.each([
  [{ errorCode: 'permission' }, 'photoPermissionDenied'],
  [{ errorCode: 'others' }, 'imageUnreadable'],
  [
    { assets: [{ uri: 'file:///a.jpg', width: 0, height: 0, fileSize: 0 }] },
    'imageUnreadable',
  ],
])('maps %j to %s', async (result, code) => {
  await expect(pickWithResult(result)).rejects.toMatchObject({ code });
});

test('removes the full-size copy that Android leaves in the cache', async () => {
  const pickedPath = '/cache/rn_image_picker_lib_temp_2.jpg';
  RNFS.files
    .set('/cache/rn_image_picker_lib_temp_1.jpg', 'large')
    .set(pickedPath, 'small');

  await pickWithResult({
    assets: [{ uri: `file://${pickedPath}`, width: 1, fileSize: 5 }],
  });

  expect([...RNFS.files.keys()]).toEqual([pickedPath]);
});
