import { insertExports } from '../database/exportRepository';
import { updateTimesheetStatus } from '../database/timesheetRepository';
import { AppError } from '../domain/AppError';
import { getCurrentTimestamp } from '../domain/dates';
import { buildExportUri, buildTimesheetFileName } from '../domain/fileNames';
import { createId } from '../domain/ids';
import {
  createContentSnapshot,
  parseContentSnapshot,
} from '../domain/snapshot';
import { getStatusAfterExport } from '../domain/status';
import { createSharePath, discardPaths, resolveStoredPath } from './files';
import { shareAndConfirm } from './shareAndConfirm';
import { getTimesheet } from './timesheets';

const PDF_MIME_TYPE = 'application/pdf';

/** Prints `pdfDocument` and returns the file in the shape that `shareFile` takes. */
export async function renderSharedPdf(
  { fileSystem, renderPdf },
  pdfDocument,
  { ownerId, fileName },
) {
  const path = createSharePath(fileSystem, ownerId, fileName);
  await renderPdf(pdfDocument, path);
  return { path, mimeType: PDF_MIME_TYPE, subject: pdfDocument.title };
}

function renderPreview(dependencies, { timesheetId, printData, pdfDocument }) {
  return renderSharedPdf(dependencies, pdfDocument, {
    ownerId: timesheetId,
    fileName: buildTimesheetFileName(printData.timesheet),
  });
}

async function recordExport(
  { database, fileSystem },
  { timesheetId, printData },
  sharedPath,
) {
  const id = createId();
  const exportRecord = {
    id,
    timesheetId,
    fileUri: buildExportUri(printData.timesheet, id),
    createdAt: getCurrentTimestamp(),
    signedVersion: printData.signature !== null,
    contentSnapshot: createContentSnapshot(printData.timesheet),
  };
  const storedPath = resolveStoredPath(fileSystem, exportRecord.fileUri);
  try {
    await fileSystem.copyFile(sharedPath, storedPath);
    await database.runInTransaction(async transaction => {
      const status = getStatusAfterExport(
        await getTimesheet(transaction, timesheetId),
      );
      await insertExports(transaction, [exportRecord]);
      await updateTimesheetStatus(transaction, timesheetId, {
        status,
        updatedAt: exportRecord.createdAt,
      });
    });
  } catch (error) {
    await discardPaths(fileSystem, [storedPath]);
    throw error;
  }
}

/** Shares the result of `getTimesheetPreview`. A completed share is kept as an export and returns true. */
export async function shareTimesheet(dependencies, preview, confirmCompletion) {
  const file = await renderPreview(dependencies, preview);
  const isCompleted = await shareAndConfirm(
    dependencies.shareFile,
    file,
    confirmCompletion,
  );
  if (isCompleted) {
    await recordExport(dependencies, preview, file.path);
  }
  return isCompleted;
}

/** Shares a version from the history, and records nothing. */
export async function shareSignedVersion(dependencies, preview) {
  await dependencies.shareFile(await renderPreview(dependencies, preview));
}

/** Shares a stored export again, byte for byte, and records nothing. */
export async function shareExport(
  { fileSystem, shareFile },
  { timesheetId, fileUri, contentSnapshot },
) {
  const storedPath = resolveStoredPath(fileSystem, fileUri);
  if (!(await fileSystem.pathExists(storedPath))) {
    throw new AppError(
      'exportFileMissing',
      `Export file not found: timesheetId=${timesheetId}`,
    );
  }
  const content = parseContentSnapshot(contentSnapshot);
  const path = createSharePath(
    fileSystem,
    timesheetId,
    buildTimesheetFileName(content),
  );
  await fileSystem.copyFile(storedPath, path);
  await shareFile({
    path,
    mimeType: PDF_MIME_TYPE,
    subject: `Stundenzettel ${content.jobNumber}`,
  });
}
