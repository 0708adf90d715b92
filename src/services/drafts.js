import { selectFollowUps } from '../database/jobNumberQueries';
import { selectSettings } from '../database/settingsRepository';
import { pickFields } from '../domain/collections';
import { getCurrentDate } from '../domain/dates';
import { getNextWorkingDate } from '../domain/dayType';
import { getFollowUpJobNumber } from '../domain/jobNumber';
import { createDraft } from '../domain/timesheet';
import { findFreeJobNumber } from './jobNumbers';
import { getTimesheet } from './timesheets';

// Each function returns a draft that is not stored yet.

const FOLLOW_UP_FIELDS = [
  'clientId',
  'location',
  'distanceKm',
  'workerEntries',
];
const DUPLICATE_FIELDS = [
  ...FOLLOW_UP_FIELDS,
  'workDescription',
  'materialLines',
];

export async function createEmptyTimesheet(database) {
  const { defaultBreak, holidayState } = await selectSettings(database);
  return createDraft(
    {
      billingDate: getCurrentDate(),
      workerEntries: [{ breakMinutes: defaultBreak }],
    },
    holidayState,
  );
}

export async function createDuplicateTimesheet(database, timesheetId) {
  const source = await getTimesheet(database, timesheetId);
  const { holidayState } = await selectSettings(database);
  return createDraft(
    { ...pickFields(source, DUPLICATE_FIELDS), billingDate: getCurrentDate() },
    holidayState,
  );
}

/** Continues the series of `timesheetId` on the working day after its latest timesheet. */
export async function createFollowUpTimesheet(database, timesheetId) {
  const source = await getTimesheet(database, timesheetId);
  const { holidayState } = await selectSettings(database);
  const baseJobNumber = source.baseJobNumber ?? source.jobNumber;
  const followUps = await selectFollowUps(database, baseJobNumber);
  const latestDate = [source, ...followUps]
    .map(({ billingDate }) => billingDate)
    .sort()
    .at(-1);
  const firstCandidate = getFollowUpJobNumber(
    baseJobNumber,
    followUps.map(({ jobNumber }) => jobNumber),
  );
  return createDraft(
    {
      ...pickFields(source, FOLLOW_UP_FIELDS),
      baseJobNumber,
      jobNumber: await findFreeJobNumber(database, firstCandidate),
      billingDate: getNextWorkingDate(latestDate, holidayState),
    },
    holidayState,
  );
}
