import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../domain/AppError';
import { rethrowWriteError } from './fileSystem';
import { toFilePath } from './fileUrls';

/** Returns a downsized temporary image as `{ path, width, height }`, or null on cancel. */
export async function pickImage({ maxSidePixels }) {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: maxSidePixels,
    maxHeight: maxSidePixels,
    // Without these two options HEIC bytes can arrive labelled as JPEG.
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  if (errorCode === 'permission') {
    throw new AppError(
      'photoPermissionDenied',
      `launchImageLibrary failed: errorCode=${errorCode}`,
    );
  }
  // A failed load can look like a success with an empty asset.
  const { uri, width, height, fileSize } = assets?.[0] ?? {};
  if (!(width > 0 && fileSize > 0)) {
    const message = `launchImageLibrary failed: errorCode=${errorCode}, width=${width}, fileSize=${fileSize}`;
    return rethrowWriteError(new AppError('imageUnreadable', message));
  }
  return { path: toFilePath(uri), width, height };
}
