import {
  selectHighestJobNumber,
  selectLatestJobNumber,
  selectTimesheetIdByJobNumber,
} from '../database/jobNumberQueries';
import { selectSettings } from '../database/settingsRepository';
import { incrementJobNumber, splitJobNumber } from '../domain/jobNumber';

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

/** Continues the series of `jobPrefix`, or else that of the latest job. Returns null without both. */
export async function suggestJobNumber(database) {
  const { jobPrefix } = await selectSettings(database);
  const latestJobNumber = await selectLatestJobNumber(database);
  if (!jobPrefix && !latestJobNumber) {
    return null;
  }
  const prefix = jobPrefix || splitJobNumber(latestJobNumber).stem;
  const highestJobNumber = await selectHighestJobNumber(database, prefix);
  return findFreeJobNumber(
    database,
    highestJobNumber
      ? incrementJobNumber(highestJobNumber)
      : prefix + FIRST_SEQUENCE,
  );
}
