import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { listClients } from '../services/clients';
import { readImageDataUri } from '../services/images';
import { getSettings } from '../services/settings';
import { getTimesheetPage } from '../services/timesheetList';
import { getTimesheetDetails } from '../services/timesheets';
import { useDependencies } from './useDependencies';

// Queries that several screens use. App.js refreshes every query after each commit.

export function useSettingsQuery() {
  const { database } = useDependencies();
  return useQuery({
    queryKey: ['settings'],
    queryFn: () => getSettings(database),
  });
}

export function useClientsQuery() {
  const { database } = useDependencies();
  return useQuery({
    queryKey: ['clients'],
    queryFn: () => listClients(database),
  });
}

export function useTimesheetDetailsQuery(timesheetId) {
  const { database } = useDependencies();
  return useQuery({
    queryKey: ['timesheetDetails', timesheetId],
    queryFn: () => getTimesheetDetails(database, timesheetId),
  });
}

/** The data is null when the file is missing. A stored image never changes. */
export function useImageQuery(imageUri) {
  const { fileSystem } = useDependencies();
  return useQuery({
    queryKey: ['image', imageUri],
    queryFn: () => readImageDataUri(fileSystem, imageUri),
    enabled: imageUri !== null,
    staleTime: 'static',
  });
}

/** `filter` is that of `getTimesheetPage`. The previous rows stay while a new filter loads. */
export function useTimesheetPagesQuery(filter) {
  const { database } = useDependencies();
  return useInfiniteQuery({
    queryKey: ['timesheetPages', filter],
    queryFn: ({ pageParam }) => getTimesheetPage(database, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}
