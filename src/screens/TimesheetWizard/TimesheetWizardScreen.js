import { useQuery } from '@tanstack/react-query';
import { QueryFallbackScreen } from '../../components/QueryFallback';
import { WIZARD_STEPS } from '../../domain/timesheetForm';
import { useDependencies } from '../../hooks/useDependencies';
import {
  createDuplicateTimesheet,
  createEmptyTimesheet,
  createFollowUpTimesheet,
} from '../../services/drafts';
import { getSettings } from '../../services/settings';
import { getTimesheet } from '../../services/timesheets';
import { getWizardStep } from '../../services/uiState';
import { WizardForm } from './WizardForm';

const TIMESHEET_LOADERS = {
  new: createEmptyTimesheet,
  edit: getTimesheet,
  duplicate: createDuplicateTimesheet,
  followUp: createFollowUpTimesheet,
};

/** Route parameters: `mode`, the `timesheetId` to edit or copy, and an optional `step`. */
export function TimesheetWizardScreen({ route }) {
  const { mode, timesheetId, step } = route.params;
  const { database, keyValueStore } = useDependencies();
  const query = useQuery({
    queryKey: ['wizard', route.key],
    queryFn: async () => {
      const timesheet = await TIMESHEET_LOADERS[mode](database, timesheetId);
      return {
        timesheet,
        settings: await getSettings(database),
        initialStep:
          step ?? getWizardStep(keyValueStore, timesheet.id) ?? WIZARD_STEPS[0],
      };
    },
    staleTime: 'static',
  });
  if (!query.data) {
    return (
      <QueryFallbackScreen
        query={query}
        title="Stundenzettel"
        headerVariant="close"
      />
    );
  }
  return <WizardForm {...query.data} />;
}
