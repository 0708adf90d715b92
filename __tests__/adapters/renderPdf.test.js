import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { renderPdf } from '../../src/adapters/renderPdf';
import { setFakeTime } from '../../test-utils/clock';

jest.mock('react-native-fs', () =>
  require('../../test-utils/nativeFileSystemMock').createNativeFileSystemMock(),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const DOCUMENT = { html: '<p>x</p>', isLandscape: false };

beforeEach(() => {
  RNFS.resetStorage();
  generatePDF.mockReset().mockResolvedValue({ filePath: '/tmp/generated.pdf' });
});

test.each([
  [false, 595, 842],
  [true, 842, 595],
])(
  'with isLandscape=%s asks for white A4 of %d × %d without padding',
  async (isLandscape, width, height) => {
    RNFS.files.set('/tmp/generated.pdf', '%PDF');

    await renderPdf({ ...DOCUMENT, isLandscape }, '/out.pdf');

    expect(generatePDF.mock.lastCall[0]).toMatchObject({
      width,
      height,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  },
);

test('moves the file to outputPath', async () => {
  RNFS.files.set('/tmp/generated.pdf', '%PDF');

  await renderPdf(DOCUMENT, '/out.pdf');

  expect([...RNFS.files.keys()]).toEqual(['/out.pdf']);
});

test('rejects an empty file', async () => {
  RNFS.files.set('/tmp/generated.pdf', '');

  await expect(renderPdf(DOCUMENT, '/out.pdf')).rejects.toMatchObject({
    code: 'pdfRenderFailed',
  });
});

test('reports a missing file on a full disk as storageFull', async () => {
  RNFS.freeSpace = 0;

  await expect(renderPdf(DOCUMENT, '/out.pdf')).rejects.toMatchObject({
    code: 'storageFull',
  });
});

describe('with a conversion that never ends', () => {
  beforeEach(() => {
    setFakeTime(0);
    generatePDF.mockReturnValue(new Promise(() => {}));
  });

  test('rejects after the timeout', async () => {
    const results = Promise.allSettled([renderPdf(DOCUMENT, '/out.pdf')]);

    await jest.runAllTimersAsync();

    expect(await results).toMatchObject([
      { reason: { code: 'pdfRenderFailed' } },
    ]);
  });

  test('does not start a second conversion', async () => {
    Promise.allSettled([
      renderPdf(DOCUMENT, '/a.pdf'),
      renderPdf(DOCUMENT, '/b.pdf'),
    ]);

    await jest.advanceTimersByTimeAsync(1000);

    expect(generatePDF).toHaveBeenCalledTimes(1);
    await jest.runAllTimersAsync();
  });
});
