import { TextInput } from 'react-native';
import { createSignaturePad } from '../../src/adapters/createSignaturePad';
import { createZipArchive } from './createZipArchive';
import { DatePicker } from './DatePicker';
import { byteStorage, fileSystem } from './fileSystem';
import { HtmlView } from './HtmlView';
import { keyValueStore } from './keyValueStore';
import { openDatabase } from './openDatabase';
import { pickDocument, pickImage } from './pickers';
import { renderPdf } from './renderPdf';
import { renderPdfPage } from './renderPdfPage';
import { shareFile } from './shareFile';
import { SignatureCanvas } from './SignatureCanvas';

/** Turns the phone frame of the desktop page; without that frame nothing rotates. */
function setLandscape(isLandscape) {
  window.frameElement?.parentElement.classList.toggle('landscape', isLandscape);
}

/** The Escape key stands in for Android's back button: the latest subscriber receives it. */
function createBackButtonSubscriber() {
  const handlers = [];
  addEventListener(
    'keydown',
    event => event.key === 'Escape' && handlers.at(-1)?.(),
    { capture: true },
  );
  return onPress => {
    handlers.push(onPress);
    return () => handlers.splice(handlers.indexOf(onPress), 1);
  };
}

export function createBrowserAdapters() {
  return {
    openDatabase,
    fileSystem,
    keyValueStore,
    renderPdf,
    renderPdfPage,
    shareFile,
    pickImage,
    pickDocument,
    zipArchive: createZipArchive(byteStorage),
    orientation: {
      lockLandscape: () => setLandscape(true),
      restoreDefault: () => setLandscape(false),
    },
    haptics: { triggerLightImpact: () => navigator.vibrate?.(10) },
    subscribeToBackButton: createBackButtonSubscriber(),
    SignaturePad: createSignaturePad(SignatureCanvas),
    HtmlView,
    DatePicker,
    SheetTextInput: TextInput,
  };
}
