export const IMAGE_DIRECTORY = 'images';

// The name carries the pixel size, so layouts need not decode the file.
export const IMAGE_URI_PATTERN =
  /^images\/[\w-]+_([1-9]\d*)x([1-9]\d*)\.(png|jpg)$/;

export function buildImageUri({ id, width, height, isPng }) {
  return `${IMAGE_DIRECTORY}/${id}_${Math.ceil(width)}x${Math.ceil(height)}.${isPng ? 'png' : 'jpg'}`;
}

export function getImageSize(imageUri) {
  const [, width, height] = IMAGE_URI_PATTERN.exec(imageUri);
  return { width: Number(width), height: Number(height) };
}

/** Lists the distinct images that `settings` and the `template` of each of `templateOwners` refer to. */
export function listImageUris(settings, templateOwners) {
  const templateUris = templateOwners.flatMap(({ template }) => [
    template?.headerLogoUri,
    template?.backgroundImageUri,
  ]);
  return [...new Set([settings.logoUri, ...templateUris].filter(Boolean))];
}
