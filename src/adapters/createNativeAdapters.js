import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import SignatureCanvas from 'react-native-signature-canvas';
import { createSignaturePad } from './createSignaturePad';
import { DatePicker } from './DatePicker';
import { fileSystem } from './fileSystem';
import { haptics } from './haptics';
import { HtmlView } from './HtmlView';
import { createKeyValueStore } from './keyValueStore';
import { openDatabase } from './openDatabase';
import { orientation } from './orientation';
import { pickDocument } from './pickDocument';
import { pickImage } from './pickImage';
import { renderPdf } from './renderPdf';
import { renderPdfPage } from './renderPdfPage';
import { shareFile } from './shareFile';
import { subscribeToBackButton } from './subscribeToBackButton';
import { zipArchive } from './zipArchive';

export function createNativeAdapters() {
  return {
    openDatabase,
    fileSystem,
    keyValueStore: createKeyValueStore(),
    renderPdf,
    renderPdfPage,
    shareFile,
    pickImage,
    pickDocument,
    zipArchive,
    orientation,
    haptics,
    subscribeToBackButton,
    SignaturePad: createSignaturePad(SignatureCanvas),
    HtmlView,
    DatePicker,
    SheetTextInput: BottomSheetTextInput,
  };
}
