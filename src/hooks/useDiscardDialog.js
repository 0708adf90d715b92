import { useDialog } from '../components/DialogProvider';

/** Returns `confirmDiscard({ title, message, cancelLabel })`; every text has a default. */
export function useDiscardDialog() {
  const showDialog = useDialog();
  return texts =>
    showDialog({
      icon: 'alert-outline',
      title: 'Änderungen verwerfen?',
      message: 'Die Änderungen sind noch nicht gespeichert.',
      confirmLabel: 'Verwerfen',
      cancelLabel: 'Weiter bearbeiten',
      isDestructive: true,
      ...texts,
    });
}
