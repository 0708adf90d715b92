import { splitIntoBatches } from '../domain/collections';

// Table and column names here come from the repositories, never from user input.

const MAX_ROWS_PER_INSERT = 200;

/** A condition operand that takes one parameter: a JSON array of values. */
export const JSON_VALUES = '(SELECT value FROM json_each(?))';

function buildInsertSql(tableName, columnNames, rowCount) {
  const columnList = columnNames.map(name => `"${name}"`).join(', ');
  const rowPlaceholder = `(${columnNames.map(() => '?').join(', ')})`;
  const placeholders = Array(rowCount).fill(rowPlaceholder).join(', ');
  return `INSERT INTO ${tableName} (${columnList}) VALUES ${placeholders}`;
}

export async function insertRows(transaction, tableName, rows) {
  for (const batch of splitIntoBatches(rows, MAX_ROWS_PER_INSERT)) {
    const columnNames = Object.keys(batch[0]);
    await transaction.runStatement(
      buildInsertSql(tableName, columnNames, batch.length),
      batch.flatMap(row => columnNames.map(name => row[name])),
    );
  }
}

export async function upsertRow(transaction, tableName, row) {
  const columnNames = Object.keys(row);
  const assignments = columnNames
    .filter(name => name !== 'id')
    .map(name => `"${name}" = excluded."${name}"`);
  await transaction.runStatement(
    `${buildInsertSql(tableName, columnNames, 1)}
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    Object.values(row),
  );
}
