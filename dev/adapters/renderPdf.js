import { AppError } from '../../src/domain/AppError';
import { isSwitchOn } from '../public/previewState';
import { writeBlob } from './fileSystem';

export async function renderPdf({ html, isLandscape }, outputPath) {
  if (isSwitchOn('failPdf')) {
    throw new AppError('pdfRenderFailed', 'The failPdf switch is on');
  }
  const response = await fetch('/preview/pdf', {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ html, isLandscape }),
  });
  if (!response.ok) {
    throw new AppError(
      'pdfRenderFailed',
      `POST /preview/pdf failed: status=${response.status}`,
    );
  }
  await writeBlob(outputPath, await response.blob());
}
