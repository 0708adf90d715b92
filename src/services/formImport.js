import { MAX_FORM_MEGABYTES } from '../domain/limits';
import { createTemporaryPath } from './files';
import { savePickedDocument } from './savePickedDocument';

/** Returns the page as a temporary image: `{ path, width, height, pageCount }`. */
export async function renderFormPage(
  { fileSystem, renderPdfPage },
  pdfPath,
  pageIndex,
) {
  const page = await renderPdfPage(pdfPath, pageIndex);
  const path = createTemporaryPath(fileSystem, '.jpg');
  await fileSystem.moveFile(page.path, path);
  return { ...page, path };
}

/** Lets the user pick a PDF. Returns `{ pdfPath, firstPage }`, or null on cancel. */
export async function pickFormPdf(dependencies) {
  const document = await dependencies.pickDocument('pdf');
  if (!document) {
    return null;
  }
  const pdfPath = await savePickedDocument(dependencies.fileSystem, document, {
    fileExtension: '.pdf',
    maxMegabytes: MAX_FORM_MEGABYTES,
    errorCode: 'formTooLarge',
  });
  return { pdfPath, firstPage: await renderFormPage(dependencies, pdfPath, 0) };
}
