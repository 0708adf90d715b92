import { pickFields } from '../domain/collections';
import { insertRows, JSON_VALUES } from './statements';

const SIGNATURE_COLUMNS = [
  'id',
  'timesheetId',
  'signerName',
  'remark',
  'svgPath',
  'signedAt',
  'contentSnapshot',
  'clientSnapshot',
  'signatureChecksum',
  'valid',
];

/** Returns every signature of the timesheets, newest first. */
export async function selectSignatures(database, timesheetIds) {
  const rows = await database.getAll(
    `SELECT * FROM signatures WHERE timesheetId IN ${JSON_VALUES}
     ORDER BY signedAt DESC, rowid DESC`,
    [JSON.stringify(timesheetIds)],
  );
  return rows.map(row => ({ ...row, valid: Boolean(row.valid) }));
}

export function insertSignatures(transaction, signatures) {
  const rows = signatures.map(signature =>
    pickFields(signature, SIGNATURE_COLUMNS),
  );
  return insertRows(transaction, 'signatures', rows);
}

export async function invalidateSignatures(transaction, timesheetId) {
  await transaction.runStatement(
    'UPDATE signatures SET valid = 0 WHERE timesheetId = ? AND valid = 1',
    [timesheetId],
  );
}

/** Returns the earliest `signedAt` after `timestamp`, which may be null, or null without one. */
export async function selectEarliestSignedAt(database, timestamp) {
  const row = await database.getFirst(
    'SELECT min(signedAt) AS signedAt FROM signatures WHERE signedAt > ?',
    [timestamp ?? ''],
  );
  return row.signedAt;
}
