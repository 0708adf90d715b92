import { createId } from '../../src/domain/ids';
import { fileSystem, writeBlob } from './fileSystem';

/** Writes an OffscreenCanvas to a temporary file and returns `{ path, width, height }`. */
export async function writeCanvasImage(canvas, { isPng }) {
  const path = `${fileSystem.cacheDirectory}/${createId()}.${isPng ? 'png' : 'jpg'}`;
  await writeBlob(
    path,
    await canvas.convertToBlob({
      type: isPng ? 'image/png' : 'image/jpeg',
      quality: 0.85,
    }),
  );
  return { path, width: canvas.width, height: canvas.height };
}
