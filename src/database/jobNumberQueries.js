import { splitJobNumber } from '../domain/jobNumber';
import { toComparisonKey } from '../domain/text';
import { JSON_VALUES } from './statements';

export async function selectTimesheetIdByJobNumber(database, jobNumber) {
  const row = await database.getFirst(
    'SELECT id FROM timesheets WHERE jobNumberKey = ?',
    [toComparisonKey(jobNumber)],
  );
  return row?.id ?? null;
}

/** Returns `{ jobNumber, billingDate }` of the newest job that ends in digits, follow-ups aside. */
export function selectLatestNumberedJob(database) {
  return database.getFirst(
    `SELECT jobNumber, billingDate FROM timesheets WHERE jobNumberSequence IS NOT NULL
     ORDER BY createdAt DESC, rowid DESC LIMIT 1`,
  );
}

/** Returns the highest job number that consists of `jobPrefix` and digits. */
export async function selectHighestJobNumber(database, jobPrefix) {
  // The appended digit keeps a trailing space of jobPrefix in the stem.
  const { stem } = splitJobNumber(toComparisonKey(`${jobPrefix}0`));
  const row = await database.getFirst(
    `SELECT jobNumber FROM timesheets
     WHERE jobNumberStem = ? AND jobNumberSequence IS NOT NULL
       AND instr(jobNumberKey, ?) = 1
     ORDER BY jobNumberSequence DESC LIMIT 1`,
    [stem, toComparisonKey(jobPrefix)],
  );
  return row?.jobNumber ?? null;
}

export function selectFollowUps(database, baseJobNumber) {
  return database.getAll(
    'SELECT jobNumber, billingDate FROM timesheets WHERE baseJobNumber = ?',
    [baseJobNumber],
  );
}

/** Returns those of `jobNumbers` that a stored timesheet uses. */
export async function selectUsedJobNumbers(database, jobNumbers) {
  const rows = await database.getAll(
    `SELECT jobNumberKey FROM timesheets WHERE jobNumberKey IN ${JSON_VALUES}`,
    [JSON.stringify(jobNumbers.map(toComparisonKey))],
  );
  const usedKeys = new Set(rows.map(row => row.jobNumberKey));
  return jobNumbers.filter(jobNumber =>
    usedKeys.has(toComparisonKey(jobNumber)),
  );
}
