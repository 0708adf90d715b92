import {
  selectLastSignerName,
  selectRecentLocations,
  selectRecentMaterials,
  selectRecentWorkerEntryLists,
  selectRecentWorkers,
} from '../database/suggestionQueries';
import {
  findLastWorkerEntryLists,
  removeRepeatedTexts,
} from '../domain/suggestions';

const LONG_HISTORY_LENGTH = 100;
const SHORT_HISTORY_LENGTH = 10;

/** Returns values of earlier timesheets, most recent first; those of `clientId` lead. */
export async function getSuggestions(database, { timesheetId, clientId }) {
  const longScope = {
    excludedTimesheetId: timesheetId,
    timesheetLimit: LONG_HISTORY_LENGTH,
  };
  const shortScope = { ...longScope, timesheetLimit: SHORT_HISTORY_LENGTH };
  const locations = await selectRecentLocations(database, {
    ...longScope,
    clientId,
  });
  const workers = await selectRecentWorkers(database, longScope);
  const materials = [
    ...(await selectRecentMaterials(database, { ...shortScope, clientId })),
    ...(await selectRecentMaterials(database, longScope)),
  ];
  return {
    locations: removeRepeatedTexts(locations, ({ location }) => location),
    workers: removeRepeatedTexts(workers, ({ name }) => name),
    materials: removeRepeatedTexts(materials, ({ description }) => description),
    workerEntryLists: findLastWorkerEntryLists([
      await selectRecentWorkerEntryLists(database, { ...shortScope, clientId }),
      await selectRecentWorkerEntryLists(database, shortScope),
    ]),
  };
}

/** Returns null when `clientId` is null, because those timesheets have unrelated signers. */
export async function suggestSignerName(database, clientId) {
  if (clientId === null) {
    return null;
  }
  return selectLastSignerName(database, {
    clientId,
    excludedTimesheetId: null,
    timesheetLimit: LONG_HISTORY_LENGTH,
  });
}
