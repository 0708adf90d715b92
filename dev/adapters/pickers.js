import { AppError } from '../../src/domain/AppError';
import { isSwitchOn } from '../public/previewState';
import { writeBlob } from './fileSystem';
import { writeCanvasImage } from './writeCanvasImage';

function pickFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.addEventListener('change', () => resolve(input.files[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function pickDocument(fileType) {
  const file = await pickFile(fileType === 'pdf' ? 'application/pdf' : '');
  return (
    file && {
      sizeBytes: file.size,
      saveTo: targetPath => writeBlob(targetPath, file),
    }
  );
}

export async function pickImage({ maxSidePixels }) {
  if (isSwitchOn('denyPhotoPermission')) {
    throw new AppError(
      'photoPermissionDenied',
      'The denyPhotoPermission switch is on',
    );
  }
  const file = await pickFile('image/*');
  if (!file) {
    return null;
  }
  const bitmap = await createImageBitmap(file).catch(error => {
    throw new AppError('imageUnreadable', error.message, { cause: error });
  });
  const scale = Math.min(
    1,
    maxSidePixels / Math.max(bitmap.width, bitmap.height),
  );
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = Object.assign(canvas.getContext('2d'), {
    imageSmoothingQuality: 'high',
  });
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return writeCanvasImage(canvas, { isPng: file.type === 'image/png' });
}
