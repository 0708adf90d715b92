import { parseSearchTerms } from '../domain/search';
import { parseChecksumPrefix } from '../domain/signatureChecksum';
import { JSON_VALUES } from './statements';

function createCondition(sql, ...parameters) {
  return { sql, parameters };
}

function joinConditions(conditions, operator) {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `) || 'TRUE'})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

function buildTermCondition(spellings) {
  const buildMatchSql = tableName =>
    spellings.map(() => `instr(${tableName}.searchText, ?)`).join(' OR ');
  return createCondition(
    `(${buildMatchSql('timesheets')}
      OR timesheets.clientId IN (SELECT id FROM clients WHERE ${buildMatchSql('clients')}))`,
    ...spellings,
    ...spellings,
  );
}

function buildSearchCondition(searchQuery) {
  const textCondition = joinConditions(
    parseSearchTerms(searchQuery).map(buildTermCondition),
    'AND',
  );
  const checksumPrefix = parseChecksumPrefix(searchQuery);
  if (!checksumPrefix) {
    return textCondition;
  }
  const checksumCondition = createCondition(
    `timesheets.id IN
       (SELECT timesheetId FROM signatures WHERE signatureChecksum BETWEEN ? AND ?)`,
    checksumPrefix,
    checksumPrefix.padEnd(16, 'F'),
  );
  return joinConditions([textCondition, checksumCondition], 'OR');
}

function buildFilterCondition({
  searchQuery,
  statuses,
  clientId,
  dateBounds,
  cursor,
}) {
  const conditions = [
    searchQuery && buildSearchCondition(searchQuery),
    statuses &&
      createCondition(`status IN ${JSON_VALUES}`, JSON.stringify(statuses)),
    clientId !== undefined &&
      createCondition('timesheets.clientId IS ?', clientId),
    dateBounds &&
      createCondition(
        'billingDate BETWEEN ? AND ?',
        dateBounds.firstDate,
        dateBounds.lastDate,
      ),
    cursor &&
      createCondition(
        '(billingDate, timesheets.createdAt, timesheets.id) < (?, ?, ?)',
        cursor.billingDate,
        cursor.createdAt,
        cursor.id,
      ),
  ];
  return joinConditions(conditions.filter(Boolean), 'AND');
}

/** Returns up to `rowLimit` rows after `filter.cursor`, newest billing date first. */
export function selectListRows(database, filter, rowLimit) {
  const condition = buildFilterCondition(filter);
  return database.getAll(
    `SELECT timesheets.id, jobNumber, billingDate, dayType, status,
       totalMinutes, timesheets.createdAt, clients.name AS clientName, accentColor
     FROM timesheets
     LEFT JOIN clients ON clients.id = timesheets.clientId
     LEFT JOIN templates ON templates.id = clients.templateId
     WHERE ${condition.sql}
     ORDER BY billingDate DESC, timesheets.createdAt DESC, timesheets.id DESC
     LIMIT ${rowLimit}`,
    condition.parameters,
  );
}

export async function hasAnyTimesheet(database) {
  return (await database.getFirst('SELECT 1 FROM timesheets LIMIT 1')) !== null;
}

/** Returns an object from "YYYY-MM" to the minutes of that month's matching timesheets. */
export async function selectMinutesByMonth(database, filter) {
  const condition = buildFilterCondition(filter);
  const rows = await database.getAll(
    `SELECT substr(billingDate, 1, 7) AS month, sum(totalMinutes) AS minutes
     FROM timesheets WHERE ${condition.sql} GROUP BY month`,
    condition.parameters,
  );
  return Object.fromEntries(rows.map(row => [row.month, row.minutes]));
}
