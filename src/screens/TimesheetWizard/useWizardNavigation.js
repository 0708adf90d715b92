import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import {
  findFirstInvalidField,
  STEP_FIELDS,
  WIZARD_STEPS,
} from '../../domain/timesheetForm';
import { ERROR_MESSAGES } from '../../errorMessages';
import { useAction } from '../../hooks/useAction';
import { useBackgroundHandler } from '../../hooks/useBackgroundHandler';
import { useDependencies } from '../../hooks/useDependencies';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { removeWizardStep } from '../../services/uiState';

/** Moves between the steps and out of the wizard, validating and saving on the way. */
export function useWizardNavigation(form, persistence, initialStep) {
  const navigation = useNavigation();
  const { keyValueStore } = useDependencies();
  const [step, setStep] = useState(initialStep);
  const [invalidField, setInvalidField] = useState(null);
  const stepIndex = WIZARD_STEPS.indexOf(step);

  // The field can take the focus only after its step and card have rendered.
  useEffect(() => {
    if (invalidField) {
      form.setFocus(invalidField.name);
    }
  }, [form, invalidField]);

  async function validateSteps(steps) {
    let field = findFirstInvalidField(form.getValues(), steps);
    if (field) {
      await form.trigger(STEP_FIELDS[field.step]);
    }
    if (await persistence.hasDuplicateJobNumber()) {
      form.setError('jobNumber', {
        type: 'duplicate',
        message: ERROR_MESSAGES.duplicateJobNumber.title,
      });
      field = { step: 'job', name: 'jobNumber' };
    }
    if (field) {
      // A field that already has the focus would not scroll into view.
      Keyboard.dismiss();
      setStep(field.step);
      setInvalidField(field);
    }
    return !field;
  }

  const disableLeaveGuard = useLeaveGuard(async () => {
    const mayClose = await persistence.saveBeforeClosing(step);
    if (!mayClose) {
      // The input that the user wants to correct may lie on another step.
      await validateSteps([step, ...WIZARD_STEPS]);
    }
    return mayClose;
  });
  useBackgroundHandler(() => persistence.saveInBackground(step));

  async function openStep(newStep) {
    if (await persistence.saveDraft(newStep)) {
      setStep(newStep);
    }
  }

  async function finishWizard() {
    if (
      (await validateSteps(WIZARD_STEPS)) &&
      (await persistence.saveDraft(step))
    ) {
      const timesheetId = persistence.storedTimesheet.id;
      removeWizardStep(keyValueStore, timesheetId);
      disableLeaveGuard();
      navigation.popTo('TimesheetDetail', { timesheetId });
    }
  }

  async function openNextStep() {
    if (await validateSteps([step])) {
      await openStep(WIZARD_STEPS[stepIndex + 1]);
    }
  }

  // Both buttons share one action, so that neither runs while the other is busy.
  const [runTransition, isBusy] = useAction(transition => transition());
  return {
    step,
    isBusy,
    goToPreviousStep: () =>
      runTransition(() => openStep(WIZARD_STEPS[stepIndex - 1])),
    goToNextStep: () =>
      runTransition(step === 'review' ? finishWizard : openNextStep),
  };
}
