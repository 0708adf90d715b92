import { launchImageLibrary } from 'react-native-image-picker';
import { AppError } from '../domain/AppError';
import { fileSystem, rethrowWriteError } from './fileSystem';
import { toFilePath } from './fileUrls';

const PICKER_FILE_PREFIX = 'rn_image_picker_lib_temp_';

/** On Android the library leaves a full-size copy of each photo in the cache directory. */
async function removeOtherPickerCopies(keptPath) {
  for (const fileName of await fileSystem.listFileNames(
    fileSystem.cacheDirectory,
  )) {
    if (
      fileName.startsWith(PICKER_FILE_PREFIX) &&
      !keptPath.endsWith(fileName)
    ) {
      await fileSystem.removePath(`${fileSystem.cacheDirectory}/${fileName}`);
    }
  }
}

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
  const path = toFilePath(uri);
  await removeOtherPickerCopies(path);
  return { path, width, height };
}
