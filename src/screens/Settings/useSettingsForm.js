import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { showErrorToast } from '../../components/Toast';
import { pickFields } from '../../domain/collections';
import {
  parseValidFields,
  settingsInputSchema,
  toInputTexts,
} from '../../domain/inputSchemas';
import { useBackgroundHandler } from '../../hooks/useBackgroundHandler';
import { useDependencies } from '../../hooks/useDependencies';
import { useDiscardDialog } from '../../hooks/useDiscardDialog';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { updateSettings } from '../../services/settings';

const FIELD_SCHEMAS = settingsInputSchema.shape;

/** The settings have no save button: edited fields are stored whenever the user leaves one. */
export function useSettingsForm(settings) {
  const { database } = useDependencies();
  const confirmDiscard = useDiscardDialog();
  const storedTexts = toInputTexts(settings, FIELD_SCHEMAS);
  // Unedited fields follow the stored values, which an imported backup can change.
  const form = useForm({
    values: storedTexts,
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    resolver: zodResolver(settingsInputSchema),
  });

  async function storeEditedFields() {
    const { validValues, fieldErrors } = parseValidFields(
      form.getValues(),
      FIELD_SCHEMAS,
    );
    const editedNames = Object.keys(validValues).filter(
      name => form.getValues(name) !== storedTexts[name],
    );
    if (editedNames.length > 0) {
      await updateSettings(database, pickFields(validValues, editedNames));
    }
    await form.trigger();
    return fieldErrors;
  }

  const saveEditedFields = () => storeEditedFields().catch(showErrorToast);

  useBackgroundHandler(storeEditedFields);
  useLeaveGuard(async () => {
    const [fieldError] = await storeEditedFields();
    return (
      !fieldError ||
      confirmDiscard({
        title: 'Eingabe verwerfen?',
        message: fieldError.message,
        cancelLabel: 'Korrigieren',
      })
    );
  });

  return {
    form,
    saveEditedFields,
    saveSettings: changedSettings =>
      updateSettings(database, changedSettings).catch(showErrorToast),
  };
}
