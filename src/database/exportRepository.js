import { pickFields } from '../domain/collections';
import { insertRows, JSON_VALUES } from './statements';

const EXPORT_COLUMNS = [
  'id',
  'timesheetId',
  'fileUri',
  'createdAt',
  'signedVersion',
  'contentSnapshot',
];

/** Returns every export of the timesheets, newest first. */
export async function selectExports(database, timesheetIds) {
  const rows = await database.getAll(
    `SELECT * FROM exports WHERE timesheetId IN ${JSON_VALUES}
     ORDER BY createdAt DESC, rowid DESC`,
    [JSON.stringify(timesheetIds)],
  );
  return rows.map(row => ({
    ...row,
    signedVersion: Boolean(row.signedVersion),
  }));
}

export function insertExports(transaction, exportRecords) {
  const rows = exportRecords.map(record => pickFields(record, EXPORT_COLUMNS));
  return insertRows(transaction, 'exports', rows);
}
