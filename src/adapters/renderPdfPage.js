import PdfThumbnail from 'react-native-pdf-thumbnail';
import { AppError } from '../domain/AppError';
import { rethrowWriteError } from './fileSystem';
import { toFilePath, toFileUrl } from './fileUrls';

const JPEG_QUALITY = 85;

/** Renders one page to a temporary JPEG. `pageCount` and the error code come from the patch. */
export async function renderPdfPage(pdfPath, pageIndex) {
  try {
    const { uri, width, height, pageCount } = await PdfThumbnail.generate(
      toFileUrl(pdfPath),
      pageIndex,
      JPEG_QUALITY,
    );
    return { path: toFilePath(uri), width, height, pageCount };
  } catch (error) {
    if (error.code === 'PASSWORD_PROTECTED') {
      throw new AppError('pdfPasswordProtected', error.message, {
        cause: error,
      });
    }
    return rethrowWriteError(
      new AppError('pdfUnreadable', error.message, { cause: error }),
    );
  }
}
