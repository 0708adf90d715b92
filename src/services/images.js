import { selectClients } from '../database/clientRepository';
import { selectSettings } from '../database/settingsRepository';
import { createId } from '../domain/ids';
import {
  buildImageUri,
  IMAGE_DIRECTORY,
  listImageUris,
} from '../domain/images';
import { resolveStoredPath } from './files';

// A form of 2,300 px prints at about 200 dpi on A4.
const MAX_SIDE_PIXELS = { logo: 600, form: 2300 };

/** Moves a temporary image into app storage and returns its relative path. */
export async function storeImage(fileSystem, { path, width, height }) {
  const imageUri = buildImageUri({
    id: createId(),
    width,
    height,
    isPng: /\.png$/i.test(path),
  });
  await fileSystem.moveFile(path, resolveStoredPath(fileSystem, imageUri));
  return imageUri;
}

/** `imageType` is 'logo' or 'form'. Returns the relative path, or null on cancel. */
export async function importPhoto({ fileSystem, pickImage }, imageType) {
  const image = await pickImage({ maxSidePixels: MAX_SIDE_PIXELS[imageType] });
  return image && storeImage(fileSystem, image);
}

export async function readDataUri(fileSystem, path) {
  const mimeType = path.endsWith('.png') ? 'image/png' : 'image/jpeg';
  return `data:${mimeType};base64,${await fileSystem.readFile(path, 'base64')}`;
}

/** Returns null when the file is missing. */
export async function readImageDataUri(fileSystem, imageUri) {
  const path = resolveStoredPath(fileSystem, imageUri);
  return (await fileSystem.pathExists(path))
    ? readDataUri(fileSystem, path)
    : null;
}

export async function listUsedImageUris(database) {
  return listImageUris(
    await selectSettings(database),
    await selectClients(database),
  );
}

/** Removes the images of cancelled edits, replaced logos and deleted clients. */
export async function removeUnusedImages({ database, fileSystem }) {
  const fileNames = await fileSystem.listFileNames(
    resolveStoredPath(fileSystem, IMAGE_DIRECTORY),
  );
  const usedUris = await listUsedImageUris(database);
  for (const fileName of fileNames) {
    const imageUri = `${IMAGE_DIRECTORY}/${fileName}`;
    if (!usedUris.includes(imageUri)) {
      await fileSystem.removePath(resolveStoredPath(fileSystem, imageUri));
    }
  }
}
