import RNFS from 'react-native-fs';
import PdfThumbnail from 'react-native-pdf-thumbnail';
import { renderPdfPage } from '../../src/adapters/renderPdfPage';

jest.mock('react-native-fs', () =>
  require('../../test-utils/nativeFileSystemMock').createNativeFileSystemMock(),
);
jest.mock('react-native-pdf-thumbnail', () => ({ generate: jest.fn() }));

beforeEach(RNFS.resetStorage);

test('returns the image as a path with its size and the page count', async () => {
  PdfThumbnail.generate.mockResolvedValue({
    uri: 'file:///cache/a%20b.jpg',
    width: 1626,
    height: 2300,
    pageCount: 3,
  });

  expect(await renderPdfPage('/form.pdf', 0)).toEqual({
    path: '/cache/a b.jpg',
    width: 1626,
    height: 2300,
    pageCount: 3,
  });
});

test.each([
  ['PASSWORD_PROTECTED', 'pdfPasswordProtected'],
  ['FILE_NOT_FOUND', 'pdfUnreadable'],
  ['INTERNAL_ERROR', 'pdfUnreadable'],
])('maps %s to %s', async (nativeCode, code) => {
  PdfThumbnail.generate.mockRejectedValue({ code: nativeCode, message: '' });

  await expect(renderPdfPage('/form.pdf', 0)).rejects.toMatchObject({ code });
});
