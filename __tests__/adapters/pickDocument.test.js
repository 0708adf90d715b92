import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { pickDocument } from '../../src/adapters/pickDocument';

jest.mock('react-native-fs', () =>
  require('../../test-utils/nativeFileSystemMock').createNativeFileSystemMock(),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));

beforeEach(() => {
  RNFS.resetStorage();
  pick.mockResolvedValue([
    {
      uri:
        Platform.OS === 'ios'
          ? 'file:///tmp/Inbox/a.pdf'
          : 'content://downloads/1',
      size: 4,
    },
  ]);
});

test('returns null on cancel', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument('pdf')).toBeNull();
});

test('saves the local copy at the target path only', async () => {
  RNFS.files.set('/cache/uuid/document', '%PDF');
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/uuid/document' },
  ]);

  await (await pickDocument('pdf')).saveTo('/cache/form.pdf');

  expect([...RNFS.files.keys()]).toEqual(['/cache/form.pdf']);
});

test('rejects when keepLocalCopy resolves with an error', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'Offline' }]);

  await expect(
    (await pickDocument('pdf')).saveTo('/form.pdf'),
  ).rejects.toMatchObject({ code: 'documentUnreadable' });
});
