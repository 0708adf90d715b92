import { isSwitchOn } from '../public/previewState';
import { byteStorage, fileSystem } from './fileSystem';

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Returns whether the user chose to save the file. */
async function showShareDialog(fileName, saveLabel) {
  const dialog = createElement('dialog', { ariaLabel: 'Teilen' }, [
    createElement('form', { method: 'dialog' }, [
      fileName,
      createElement('button', { value: 'save' }, [saveLabel]),
      createElement('button', {}, ['Abbrechen']),
    ]),
  ]);
  document.body.append(dialog);
  dialog.showModal();
  await new Promise(resolve => dialog.addEventListener('close', resolve));
  dialog.remove();
  return dialog.returnValue === 'save';
}

export async function shareFile({ path, mimeType }) {
  if (!path.startsWith(fileSystem.cacheDirectory)) {
    throw new Error(
      `Android shares from the cache directory only: path=${path}`,
    );
  }
  const fileName = path.split('/').at(-1);
  const isSaved = await showShareDialog(
    fileName,
    mimeType === 'application/pdf' ? 'PDF speichern' : 'Datei speichern',
  );
  if (isSaved) {
    const blob = new Blob([await byteStorage.readBytes(path)], {
      type: mimeType,
    });
    createElement('a', {
      href: URL.createObjectURL(blob),
      download: fileName,
    }).click();
  }
  if (isSwitchOn('shareAsAndroid')) {
    return 'unknown';
  }
  return isSaved ? 'completed' : 'cancelled';
}
