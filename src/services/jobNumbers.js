import {
  selectHighestJobNumber,
  selectLatestNumberedJob,
  selectTimesheetIdByJobNumber,
} from '../database/jobNumberQueries';
import { selectSettings } from '../database/settingsRepository';
import { getCurrentDate } from '../domain/dates';
import {
  incrementBeforeYear,
  incrementJobNumber,
  splitJobNumber,
} from '../domain/jobNumber';
import { toComparisonKey } from '../domain/text';

const FIRST_SEQUENCE = '0001';

export async function isJobNumberTaken(database, { id, jobNumber }) {
  const ownerId = await selectTimesheetIdByJobNumber(database, jobNumber);
  return ownerId !== null && ownerId !== id;
}

/** Returns `firstCandidate`, or the next higher job number that no timesheet uses. */
export async function findFreeJobNumber(database, firstCandidate) {
  let jobNumber = firstCandidate;
  while (await selectTimesheetIdByJobNumber(database, jobNumber)) {
    jobNumber = incrementJobNumber(jobNumber);
  }
  return jobNumber;
}

async function continueSeries(database, prefix) {
  const highestJobNumber = await selectHighestJobNumber(database, prefix);
  return (
    highestJobNumber &&
    findFreeJobNumber(database, incrementJobNumber(highestJobNumber))
  );
}

async function continueFromJob(database, { jobNumber, billingDate }) {
  const year = billingDate.slice(0, 4);
  const yearlyJobNumber = incrementBeforeYear(jobNumber, year);
  if (!yearlyJobNumber) {
    return continueSeries(database, splitJobNumber(jobNumber).stem);
  }
  const isUsable =
    getCurrentDate().startsWith(year) &&
    !(await selectTimesheetIdByJobNumber(database, yearlyJobNumber));
  return isUsable ? yearlyJobNumber : null;
}

/** Continues the series of `jobPrefix`, or else that of the latest job. May return null. */
export async function suggestJobNumber(database) {
  const { jobPrefix } = await selectSettings(database);
  const prefixedJobNumber =
    jobPrefix && (await continueSeries(database, jobPrefix));
  if (prefixedJobNumber) {
    return prefixedJobNumber;
  }
  const latestJob = await selectLatestNumberedJob(database);
  if (
    latestJob &&
    toComparisonKey(latestJob.jobNumber).startsWith(toComparisonKey(jobPrefix))
  ) {
    return continueFromJob(database, latestJob);
  }
  return jobPrefix ? jobPrefix + FIRST_SEQUENCE : null;
}
