import { selectExports } from '../database/exportRepository';
import { deleteTimesheetRow } from '../database/timesheetRepository';
import {
  deletePendingRemoval,
  insertPendingRemovals,
  selectPendingRemovals,
} from '../database/pendingRemovalRepository';
import {
  removeSharedCopies,
  COLLECTION_OWNER_ID,
  resolveStoredPath,
} from './files';
import { removeWizardStep } from './uiState';

/** Removes the export files of deleted timesheets, also after an interrupted deletion. */
export async function removePendingFiles({ database, fileSystem }) {
  for (const fileUri of await selectPendingRemovals(database)) {
    await fileSystem.removePath(resolveStoredPath(fileSystem, fileUri));
    await database.runInTransaction(transaction =>
      deletePendingRemoval(transaction, fileUri),
    );
  }
}

export async function deleteTimesheet(dependencies, timesheetId) {
  const { database, fileSystem, keyValueStore } = dependencies;
  await database.runInTransaction(async transaction => {
    const exportRecords = await selectExports(transaction, [timesheetId]);
    await deleteTimesheetRow(transaction, timesheetId);
    await insertPendingRemovals(
      transaction,
      exportRecords.map(record => record.fileUri),
    );
  });
  removeWizardStep(keyValueStore, timesheetId);
  // The deletion is committed. The next start repeats a removal that fails here.
  await Promise.allSettled([
    removePendingFiles(dependencies),
    removeSharedCopies(fileSystem, timesheetId),
    removeSharedCopies(fileSystem, COLLECTION_OWNER_ID),
  ]);
}
