import { listImageUris } from '../domain/images';
import { parseClientSnapshot, parseContentSnapshot } from '../domain/snapshot';
import { STANDARD_TEMPLATE } from '../domain/template';
import { readImageDataUri } from './images';

/** With a `signature`, the printed data comes from its snapshots and not from the current rows. */
export function buildPrintData({ timesheet, client, signature, settings }) {
  return {
    timesheet: signature
      ? parseContentSnapshot(signature.contentSnapshot)
      : timesheet,
    client: signature ? parseClientSnapshot(signature.clientSnapshot) : client,
    signature,
    template: client?.template ?? STANDARD_TEMPLATE,
    settings,
  };
}

/** Reads each image of `printDataList` once. `imageDataUris` maps its path to a data URI. */
export async function loadPrintImages(fileSystem, printDataList) {
  const imageUris = listImageUris(printDataList[0].settings, printDataList);
  const imageDataUris = new Map();
  for (const imageUri of imageUris) {
    const dataUri = await readImageDataUri(fileSystem, imageUri);
    if (dataUri) {
      imageDataUris.set(imageUri, dataUri);
    }
  }
  return {
    imageDataUris,
    hasMissingImage: imageDataUris.size < imageUris.length,
  };
}

/** A missing logo is left out, and a missing form falls back to the standard layout. */
export function omitMissingImages(printData, imageDataUris) {
  const { template, settings } = printData;
  const keepIfLoaded = imageUri =>
    imageDataUris.has(imageUri) ? imageUri : null;
  return {
    ...printData,
    settings: { ...settings, logoUri: keepIfLoaded(settings.logoUri) },
    template: {
      ...template,
      headerLogoUri: keepIfLoaded(template.headerLogoUri),
      backgroundImageUri: keepIfLoaded(template.backgroundImageUri),
    },
  };
}
