import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import { AppError } from '../domain/AppError';
import { createId } from '../domain/ids';
import { fileSystem, rethrowWriteError } from './fileSystem';

const A4_PORTRAIT_POINTS = { width: 595, height: 842 };
const A4_LANDSCAPE_POINTS = { width: 842, height: 595 };
// iOS has no timeout of its own. The patch gives Android's the same length.
const TIMEOUT_MILLISECONDS = 120_000;

// A second conversion orphans the first promise on iOS and is rejected on Android.
const mutex = new Mutex();

function generateWithTimeout(options) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(
          new Error(`generatePDF timed out after ${TIMEOUT_MILLISECONDS} ms`),
        ),
      TIMEOUT_MILLISECONDS,
    );
    generatePDF(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function generateFile({ html, isLandscape }) {
  const { filePath } = await generateWithTimeout({
    html,
    ...(isLandscape ? A4_LANDSCAPE_POINTS : A4_PORTRAIT_POINTS),
    fileName: createId(),
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  // iOS resolves after a failed write. getFileSize rejects a missing file.
  if ((await fileSystem.getFileSize(filePath)) === 0) {
    throw new Error(`generatePDF wrote an empty file: filePath=${filePath}`);
  }
  return filePath;
}

/** Prints `pdfDocument.html` on A4 and writes the PDF to `outputPath`. */
export async function renderPdf(pdfDocument, outputPath) {
  const filePath = await mutex
    .runExclusive(() => generateFile(pdfDocument))
    .catch(error =>
      rethrowWriteError(
        new AppError('pdfRenderFailed', error.message, { cause: error }),
      ),
    );
  await fileSystem.moveFile(filePath, outputPath);
}
