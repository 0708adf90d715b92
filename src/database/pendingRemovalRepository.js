import { insertRows } from './statements';

export async function selectPendingRemovals(database) {
  const rows = await database.getAll('SELECT fileUri FROM pendingRemovals');
  return rows.map(row => row.fileUri);
}

export function insertPendingRemovals(transaction, fileUris) {
  const rows = fileUris.map(fileUri => ({ fileUri }));
  return insertRows(transaction, 'pendingRemovals', rows);
}

export async function deletePendingRemoval(transaction, fileUri) {
  await transaction.runStatement(
    'DELETE FROM pendingRemovals WHERE fileUri = ?',
    [fileUri],
  );
}
