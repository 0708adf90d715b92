import { groupBy, pickFields } from '../domain/collections';
import { splitJobNumber } from '../domain/jobNumber';
import { buildSearchText } from '../domain/search';
import { toComparisonKey } from '../domain/text';
import { insertRows, JSON_VALUES, upsertRow } from './statements';

const TIMESHEET_COLUMNS = [
  'id',
  'jobNumber',
  'baseJobNumber',
  'clientId',
  'billingDate',
  'dayType',
  'location',
  'distanceKm',
  'workDescription',
  'status',
  'totalMinutes',
  'createdAt',
  'updatedAt',
];

// Each key names both a table and the timesheet field that holds its rows.
const CHILD_COLUMNS = {
  workerEntries: [
    'id',
    'name',
    'start',
    'end',
    'breakMinutes',
    'minutes',
    'qualification',
    'travelMinutes',
  ],
  materialLines: ['id', 'description', 'quantity', 'unit'],
};

function toTimesheetRow(timesheet) {
  const jobNumberKey = toComparisonKey(timesheet.jobNumber);
  const { stem, digits } = splitJobNumber(jobNumberKey);
  const isInSequence = digits !== '' && timesheet.baseJobNumber === null;
  return {
    ...pickFields(timesheet, TIMESHEET_COLUMNS),
    jobNumberKey,
    jobNumberStem: stem,
    jobNumberSequence: isInSequence ? Number(digits) : null,
    searchText: buildSearchText([timesheet.jobNumber, timesheet.location]),
  };
}

async function insertChildRows(transaction, timesheets) {
  for (const [tableName, columnNames] of Object.entries(CHILD_COLUMNS)) {
    const rows = timesheets.flatMap(timesheet =>
      timesheet[tableName].map((child, index) => ({
        ...pickFields(child, columnNames),
        timesheetId: timesheet.id,
        position: index + 1,
      })),
    );
    await insertRows(transaction, tableName, rows);
  }
}

async function attachChildRows(database, tableName, timesheets) {
  const rows = await database.getAll(
    `SELECT * FROM ${tableName} WHERE timesheetId IN ${JSON_VALUES}
     ORDER BY timesheetId, position`,
    [JSON.stringify(timesheets.map(({ id }) => id))],
  );
  const rowsByTimesheetId = groupBy(rows, row => row.timesheetId);
  return timesheets.map(timesheet => ({
    ...timesheet,
    [tableName]: rowsByTimesheetId.get(timesheet.id) ?? [],
  }));
}

async function selectWithWorkerEntries(database, conditionSql, parameters) {
  const rows = await database.getAll(
    `SELECT ${TIMESHEET_COLUMNS.join(', ')} FROM timesheets
     WHERE ${conditionSql} ORDER BY billingDate, createdAt, id`,
    parameters,
  );
  return attachChildRows(database, 'workerEntries', rows);
}

/** Returns the timesheets with their worker entries and material lines, oldest first. */
export async function selectTimesheets(database, timesheetIds) {
  const timesheets = await selectWithWorkerEntries(
    database,
    `id IN ${JSON_VALUES}`,
    [JSON.stringify(timesheetIds)],
  );
  return attachChildRows(database, 'materialLines', timesheets);
}

/** Returns the timesheets of a period without their material lines, oldest first. */
export function selectReportTimesheets(database, { firstDate, lastDate }) {
  return selectWithWorkerEntries(database, 'billingDate BETWEEN ? AND ?', [
    firstDate,
    lastDate,
  ]);
}

export async function selectTimesheet(database, timesheetId) {
  const [timesheet = null] = await selectTimesheets(database, [timesheetId]);
  return timesheet;
}

export async function insertTimesheets(transaction, timesheets) {
  await insertRows(transaction, 'timesheets', timesheets.map(toTimesheetRow));
  await insertChildRows(transaction, timesheets);
}

export async function upsertTimesheet(transaction, timesheet) {
  await upsertRow(transaction, 'timesheets', toTimesheetRow(timesheet));
  for (const tableName of Object.keys(CHILD_COLUMNS)) {
    await transaction.runStatement(
      `DELETE FROM ${tableName} WHERE timesheetId = ?`,
      [timesheet.id],
    );
  }
  await insertChildRows(transaction, [timesheet]);
}

export async function updateTimesheetStatus(
  transaction,
  timesheetId,
  { status, updatedAt },
) {
  await transaction.runStatement(
    'UPDATE timesheets SET status = ?, updatedAt = ? WHERE id = ?',
    [status, updatedAt, timesheetId],
  );
}

export async function deleteTimesheetRow(transaction, timesheetId) {
  await transaction.runStatement('DELETE FROM timesheets WHERE id = ?', [
    timesheetId,
  ]);
}

/** Returns the ids of all timesheets, oldest first. */
export async function selectTimesheetIds(database) {
  const rows = await database.getAll(
    'SELECT id FROM timesheets ORDER BY billingDate, createdAt, id',
  );
  return rows.map(row => row.id);
}
