import { groupBy } from '../domain/collections';

// A `scope` is `{ timesheetLimit, excludedTimesheetId, clientId }`. Without a `clientId`
// it covers every client. The limit keeps each query independent of the table's size.

function selectFromRecentTimesheets(
  database,
  { timesheetLimit, excludedTimesheetId, clientId },
  sql,
) {
  const hasClient = clientId !== undefined;
  return database.getAll(
    `WITH recent AS MATERIALIZED (
       SELECT id, clientId, billingDate, createdAt, location, distanceKm FROM timesheets
       WHERE id IS NOT ? ${hasClient ? 'AND clientId IS ?' : ''}
       ORDER BY billingDate DESC, createdAt DESC LIMIT ${timesheetLimit}
     ) ${sql}`,
    hasClient ? [excludedTimesheetId, clientId] : [excludedTimesheetId],
  );
}

// With max(), SQLite takes the other columns of a group from the row of that maximum.
const LAST_USE = 'max(billingDate || createdAt) AS lastUse';

export function selectRecentLocations(database, scope) {
  return selectFromRecentTimesheets(
    database,
    scope,
    `SELECT location, distanceKm, ${LAST_USE} FROM recent
     WHERE location <> '' GROUP BY location ORDER BY lastUse DESC`,
  );
}

export function selectRecentWorkers(database, scope) {
  return selectFromRecentTimesheets(
    database,
    scope,
    `SELECT name, qualification, ${LAST_USE}
     FROM recent CROSS JOIN workerEntries ON timesheetId = recent.id
     WHERE name <> '' GROUP BY name ORDER BY lastUse DESC, position`,
  );
}

export function selectRecentMaterials(database, scope) {
  return selectFromRecentTimesheets(
    database,
    scope,
    `SELECT description, unit, ${LAST_USE}
     FROM recent CROSS JOIN materialLines ON timesheetId = recent.id
     WHERE description <> '' GROUP BY description ORDER BY lastUse DESC, position`,
  );
}

/** Returns the worker entries of each timesheet, newest timesheet first. */
export async function selectRecentWorkerEntryLists(database, scope) {
  const rows = await selectFromRecentTimesheets(
    database,
    scope,
    `SELECT workerEntries.*
     FROM recent CROSS JOIN workerEntries ON timesheetId = recent.id
     ORDER BY billingDate DESC, createdAt DESC, position`,
  );
  return [...groupBy(rows, row => row.timesheetId).values()];
}

export async function selectLastSignerName(database, scope) {
  const [row] = await selectFromRecentTimesheets(
    database,
    scope,
    `SELECT signerName FROM recent CROSS JOIN signatures ON timesheetId = recent.id
     WHERE json_extract(contentSnapshot, '$.clientId') = recent.clientId
     ORDER BY signedAt DESC, signatures.rowid DESC LIMIT 1`,
  );
  return row?.signerName ?? null;
}
