import { selectClients, upsertClient } from '../database/clientRepository';
import { insertExports } from '../database/exportRepository';
import { selectUsedJobNumbers } from '../database/jobNumberQueries';
import { selectSettings, upsertSettings } from '../database/settingsRepository';
import {
  insertSignatures,
  selectEarliestSignedAt,
} from '../database/signatureRepository';
import { insertTimesheets } from '../database/timesheetRepository';
import {
  findSettingsToImport,
  planTimesheetImport,
} from '../domain/backupImport';
import { pickFields } from '../domain/collections';
import { listExportUris, loadTimesheetsWithHistory } from './backupRecords';
import { createTemporaryPath, discardPaths, resolveStoredPath } from './files';
import { listUsedImageUris } from './images';
import { readBackupBatch } from './readBackupFile';

// `context` is `{ transaction, fileSystem, backup, report, copiedPaths }`. Each step
// adds to `report` and `copiedPaths`.

async function copyMissingFiles({ fileSystem, backup, copiedPaths }, fileUris) {
  for (const fileUri of fileUris) {
    const sourcePath = `${backup.directory}/${fileUri}`;
    const storedPath = resolveStoredPath(fileSystem, fileUri);
    if (
      !(await fileSystem.pathExists(storedPath)) &&
      (await fileSystem.pathExists(sourcePath))
    ) {
      // Moving is atomic, so an interrupted import leaves no partial file in storage.
      const temporaryPath = createTemporaryPath(fileSystem);
      await fileSystem.copyFile(sourcePath, temporaryPath);
      await fileSystem.moveFile(temporaryPath, storedPath);
      copiedPaths.push(storedPath);
    }
  }
}

async function importSettings({ transaction, backup, report }) {
  const storedSettings = await selectSettings(transaction);
  const importedSettings = findSettingsToImport(
    backup.settings,
    storedSettings,
  );
  // The backup covers all signed work only when the device has none of its own.
  const hasOwnSignatures =
    (await selectEarliestSignedAt(transaction, null)) !== null;
  const lastBackupAt =
    storedSettings.lastBackupAt ??
    (hasOwnSignatures ? null : backup.manifest.createdAt);
  await upsertSettings(transaction, {
    ...storedSettings,
    ...importedSettings,
    lastBackupAt,
  });
  report.counts.settingCount = Object.keys(importedSettings).length;
}

async function importClients({ transaction, backup, report }) {
  const storedIds = new Set(
    (await selectClients(transaction)).map(client => client.id),
  );
  const newClients = backup.clients.filter(client => !storedIds.has(client.id));
  for (const client of newClients) {
    await upsertClient(transaction, client);
  }
  report.counts.clientCount = newClients.length;
}

function toReportEntry(timesheet) {
  return pickFields(timesheet, [
    'id',
    'jobNumber',
    'billingDate',
    'totalMinutes',
  ]);
}

async function importTimesheets(context, timesheets) {
  const { transaction, report } = context;
  const plan = planTimesheetImport({
    timesheets,
    storedTimesheets: await loadTimesheetsWithHistory(
      transaction,
      timesheets.map(({ id }) => id),
    ),
    usedJobNumbers: await selectUsedJobNumbers(
      transaction,
      timesheets.map(({ jobNumber }) => jobNumber),
    ),
  });
  await insertTimesheets(transaction, plan.newTimesheets);
  await insertSignatures(transaction, plan.newSignatures);
  await insertExports(transaction, plan.newExports);
  await copyMissingFiles(
    context,
    listExportUris(
      timesheets.filter(
        timesheet => !plan.conflictingTimesheets.includes(timesheet),
      ),
    ),
  );

  report.counts.timesheetCount += plan.newTimesheets.length;
  report.counts.signatureCount += plan.newSignatures.length;
  report.counts.exportCount += plan.newExports.length;
  report.differingTimesheets.push(
    ...plan.differingTimesheets.map(toReportEntry),
  );
  report.conflictingTimesheets.push(
    ...plan.conflictingTimesheets.map(toReportEntry),
  );
}

/** Adds what the device lacks from the result of `inspectBackup`, in one transaction. */
export async function importBackup(
  { database, fileSystem },
  backup,
  onProgress,
) {
  const report = {
    counts: { timesheetCount: 0, signatureCount: 0, exportCount: 0 },
    differingTimesheets: [],
    conflictingTimesheets: [],
  };
  const copiedPaths = [];
  const { batchCount } = backup.manifest;
  try {
    await database.runInTransaction(async transaction => {
      const context = { transaction, fileSystem, backup, report, copiedPaths };
      await importSettings(context);
      await importClients(context);
      await copyMissingFiles(context, await listUsedImageUris(transaction));
      for (let batchIndex = 0; batchIndex < batchCount; batchIndex++) {
        await importTimesheets(
          context,
          await readBackupBatch(fileSystem, backup.directory, batchIndex),
        );
        onProgress((batchIndex + 1) / batchCount);
      }
    });
  } catch (error) {
    await discardPaths(fileSystem, copiedPaths);
    throw error;
  }
  return { ...report, copiedFileCount: copiedPaths.length };
}
