import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, ButtonRow } from '../../components/Button';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { timesheetFormSchema, toFormValues } from '../../domain/timesheetForm';
import { NEW_TIMESHEET_LABEL } from '../../labels';
import { DescriptionStep } from './DescriptionStep';
import { JobStep } from './JobStep';
import { TotalHours } from './LiveHours';
import { MaterialsStep } from './MaterialsStep';
import { ReviewStep } from './ReviewStep';
import { StepProgress } from './StepProgress';
import { useDraftPersistence } from './useDraftPersistence';
import { useSuggestions } from './useSuggestions';
import { useWizardNavigation } from './useWizardNavigation';
import { WorkersStep } from './WorkersStep';

const STEP_COMPONENTS = {
  job: JobStep,
  workers: WorkersStep,
  description: DescriptionStep,
  materials: MaterialsStep,
  review: ReviewStep,
};

export function WizardForm({ timesheet, settings, initialStep }) {
  const [defaultValues] = useState(() => toFormValues(timesheet));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(timesheetFormSchema),
  });
  const persistence = useDraftPersistence(form, timesheet);
  const { step, isBusy, goToPreviousStep, goToNextStep } = useWizardNavigation(
    form,
    persistence,
    initialStep,
  );
  const suggestions = useSuggestions(form, timesheet.id);
  const StepComponent = STEP_COMPONENTS[step];
  const { storedTimesheet, isStored } = persistence;
  return (
    <Screen
      title={isStored ? storedTimesheet.jobNumber : NEW_TIMESHEET_LABEL}
      headerVariant="close"
      toolbar={<StepProgress step={step} />}
      footer={
        <>
          {step === 'workers' && <TotalHours form={form} />}
          <ButtonRow>
            {step !== 'job' && (
              <Button
                label="Zurück"
                variant="secondary"
                onPress={goToPreviousStep}
              />
            )}
            <Button
              label={step === 'review' ? 'Fertig' : 'Weiter'}
              flexGrow={1}
              isBusy={isBusy}
              onPress={goToNextStep}
            />
          </ButtonRow>
        </>
      }
    >
      <ScreenScrollView key={step}>
        <StepComponent
          form={form}
          settings={settings}
          suggestions={suggestions}
          storedTimesheet={storedTimesheet}
        />
      </ScreenScrollView>
    </Screen>
  );
}
