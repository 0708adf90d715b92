import { AppError } from '../../src/domain/AppError';
import { byteStorage } from './fileSystem';
import { writeCanvasImage } from './writeCanvasImage';

const PDFJS_URL = '/preview/pdfjs';
const LONG_SIDE_PIXELS = 2300;

async function openPdf(data) {
  // pdf.js relies on import.meta and a module worker, so the browser loads it and not Metro.
  const pdfjs = await import(
    /* @metro-ignore */ `${PDFJS_URL}/legacy/build/pdf.mjs`
  );
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/legacy/build/pdf.worker.mjs`;
  try {
    return await pdfjs.getDocument({
      data,
      cMapUrl: `${PDFJS_URL}/cmaps/`,
      standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
      wasmUrl: `${PDFJS_URL}/wasm/`,
    }).promise;
  } catch (error) {
    const code =
      error.name === 'PasswordException'
        ? 'pdfPasswordProtected'
        : 'pdfUnreadable';
    throw new AppError(code, error.message, { cause: error });
  }
}

export async function renderPdfPage(pdfPath, pageIndex) {
  const pdf = await openPdf(await byteStorage.readBytes(pdfPath));
  try {
    const page = await pdf.getPage(pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const viewport = page.getViewport({
      scale: LONG_SIDE_PIXELS / Math.max(width, height),
    });
    const canvas = new OffscreenCanvas(
      Math.round(viewport.width),
      Math.round(viewport.height),
    );
    await page.render({ canvas, viewport }).promise;
    return {
      ...(await writeCanvasImage(canvas, { isPng: false })),
      pageCount: pdf.numPages,
    };
  } finally {
    await pdf.destroy();
  }
}
