import { parseContentSnapshot } from './snapshot';
import {
  EMPTY_CONTENT,
  EMPTY_MATERIAL_LINE,
  EMPTY_WORKER_ENTRY,
} from './timesheet';

const ROW_TYPES = {
  workerEntries: {
    titleField: 'name',
    fields: Object.keys(EMPTY_WORKER_ENTRY),
  },
  materialLines: {
    titleField: 'description',
    fields: Object.keys(EMPTY_MATERIAL_LINE),
  },
};

function diffFields(oldRecord, newRecord, fields) {
  return fields
    .filter(field => oldRecord[field] !== newRecord[field])
    .map(field => ({
      type: 'changed',
      field,
      oldValue: oldRecord[field],
      newValue: newRecord[field],
    }));
}

/** Maps each new row to its old row: identical rows first, then rows of equal title. */
function matchRows(oldRows, newRows, { titleField, fields }) {
  const oldRowByNewRow = new Map();
  const removedRows = [...oldRows];
  for (const comparedFields of [fields, [titleField]]) {
    for (const newRow of newRows.filter(row => !oldRowByNewRow.has(row))) {
      const index = removedRows.findIndex(oldRow =>
        comparedFields.every(field => oldRow[field] === newRow[field]),
      );
      if (index >= 0) {
        oldRowByNewRow.set(newRow, removedRows[index]);
        removedRows.splice(index, 1);
      }
    }
  }
  return { oldRowByNewRow, removedRows };
}

function diffRows(oldRows, newRows, field) {
  const rowType = ROW_TYPES[field];
  const { oldRowByNewRow, removedRows } = matchRows(oldRows, newRows, rowType);
  const changes = removedRows.map(row => ({ type: 'removed', field, row }));
  for (const row of newRows) {
    if (oldRowByNewRow.has(row)) {
      const rowTitle = row[rowType.titleField];
      const fieldChanges = diffFields(
        oldRowByNewRow.get(row),
        row,
        rowType.fields,
      );
      changes.push(...fieldChanges.map(change => ({ ...change, rowTitle })));
    } else {
      changes.push({ type: 'added', field, row });
    }
  }
  const isReordered = newRows.some(
    (row, index) => oldRowByNewRow.get(row) !== oldRows[index],
  );
  return changes.length === 0 && isReordered
    ? [{ type: 'reordered', field }]
    : changes;
}

/**
 * Lists the differences between two content snapshots. Each one is
 * `{ type: 'changed', field, oldValue, newValue, rowTitle? }`,
 * `{ type: 'added' | 'removed', field, row }` or `{ type: 'reordered', field }`.
 */
export function diffSnapshots(oldSnapshot, newSnapshot) {
  const oldContent = parseContentSnapshot(oldSnapshot);
  const newContent = parseContentSnapshot(newSnapshot);
  return Object.keys(EMPTY_CONTENT).flatMap(field =>
    field in ROW_TYPES
      ? diffRows(oldContent[field], newContent[field], field)
      : diffFields(oldContent, newContent, [field]),
  );
}
