import { useState } from 'react';
import { useDialog } from '../../components/DialogProvider';
import { hasChangedValues } from '../../components/hasChangedValues';
import { showSuccessToast } from '../../components/Toast';
import { hasEqualContent } from '../../domain/snapshot';
import { hasValidSignature } from '../../domain/status';
import { parseDraft, toFormValues } from '../../domain/timesheetForm';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { FIELD_LABELS } from '../../labels';
import { isJobNumberTaken } from '../../services/jobNumbers';
import { saveTimesheet } from '../../services/timesheets';
import { saveWizardStep } from '../../services/uiState';

const INVALIDATION_DIALOG = {
  icon: 'draw-pen',
  title: 'Unterschrift wird ungültig',
  message:
    'Nach dieser Änderung muss der Kunde erneut unterschreiben. Die unterschriebene Fassung bleibt im Verlauf.',
  confirmLabel: 'Speichern',
  cancelLabel: 'Änderung verwerfen',
  isDestructive: true,
};

/** Decides when the form's content is stored, and asks before anything is lost. */
export function useDraftPersistence(form, initialTimesheet) {
  const { database, keyValueStore } = useDependencies();
  const showDialog = useDialog();
  const confirmDiscard = useDiscardDialog();
  const [storedTimesheet, setStoredTimesheet] = useState(initialTimesheet);
  const isStored = storedTimesheet.createdAt !== undefined;
  // The proposed number of a follow-up is no fallback, since it may exceed the limit.
  const storedJobNumber = isStored ? storedTimesheet.jobNumber : '';

  const invalidatesSignature = draft =>
    hasValidSignature(storedTimesheet) &&
    !hasEqualContent(storedTimesheet, draft);
  const revertJobNumber = draft => ({
    ...draft,
    jobNumber: storedJobNumber,
  });
  const parseForm = () =>
    parseDraft(form.getValues(), revertJobNumber(storedTimesheet));

  async function storeDraft(draft, step) {
    const { status, createdAt } = await saveTimesheet(database, draft);
    setStoredTimesheet({ ...draft, status, createdAt });
    saveWizardStep(keyValueStore, draft.id, step);
  }

  /** Returns false when the user leaves the question about the signature unanswered. */
  async function saveDraft(step, draft = parseForm().draft) {
    const shouldSave =
      !invalidatesSignature(draft) || (await showDialog(INVALIDATION_DIALOG));
    if (shouldSave === null) {
      return false;
    }
    if (shouldSave) {
      await storeDraft(draft, step);
    } else {
      form.reset(toFormValues(storedTimesheet));
    }
    return true;
  }

  async function saveInBackground(step) {
    const { draft } = parseForm();
    const storableDraft = (await isJobNumberTaken(database, draft))
      ? revertJobNumber(draft)
      : draft;
    if (
      storableDraft.jobNumber !== '' &&
      !invalidatesSignature(storableDraft)
    ) {
      await storeDraft(storableDraft, step);
    }
  }

  function confirmDiscardOfDraft() {
    return confirmDiscard({
      title: 'Entwurf verwerfen?',
      message: 'Ohne gültige Auftragsnummer lässt er sich nicht speichern.',
    });
  }

  function confirmDiscardOfInput([{ fieldName, message }]) {
    return confirmDiscard({
      title: `${FIELD_LABELS[fieldName]} lässt sich nicht speichern`,
      message,
      confirmLabel: 'Eingabe verwerfen',
      cancelLabel: 'Korrigieren',
    });
  }

  function confirmDiscardOfJobNumber() {
    return confirmDiscard({
      ...ERROR_MESSAGES.duplicateJobNumber,
      confirmLabel: isStored ? 'Änderung verwerfen' : 'Entwurf verwerfen',
      cancelLabel: 'Korrigieren',
    });
  }

  /** Returns whether the wizard may close. */
  async function saveBeforeClosing(step) {
    const { draft, fieldErrors } = parseForm();
    if (draft.jobNumber === '') {
      return !hasChangedValues(form) || confirmDiscardOfDraft();
    }
    if (fieldErrors.length > 0 && !(await confirmDiscardOfInput(fieldErrors))) {
      return false;
    }
    if (await isJobNumberTaken(database, draft)) {
      const isDiscarded = await confirmDiscardOfJobNumber();
      return (
        isDiscarded && (!isStored || saveDraft(step, revertJobNumber(draft)))
      );
    }
    const mayClose = await saveDraft(step, draft);
    if (!isStored) {
      showSuccessToast(`Entwurf ${draft.jobNumber} gespeichert`);
    }
    return mayClose;
  }

  return {
    storedTimesheet,
    isStored,
    hasDuplicateJobNumber: () => isJobNumberTaken(database, parseForm().draft),
    saveDraft,
    saveInBackground,
    saveBeforeClosing,
  };
}
