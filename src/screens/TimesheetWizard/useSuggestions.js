import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useDependencies } from '../../hooks/useDependencies';
import { getSuggestions } from '../../services/suggestions';

const NO_SUGGESTIONS = {
  locations: [],
  workers: [],
  materials: [],
  workerEntryLists: [],
};

/** Returns the result of `getSuggestions` for the form's current client. */
export function useSuggestions(form, timesheetId) {
  const { database } = useDependencies();
  const clientId = useWatch({ control: form.control, name: 'clientId' });
  const { data } = useQuery({
    queryKey: ['suggestions', timesheetId, clientId],
    queryFn: () => getSuggestions(database, { timesheetId, clientId }),
    staleTime: 'static',
  });
  return data ?? NO_SUGGESTIONS;
}
