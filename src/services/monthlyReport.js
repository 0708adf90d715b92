import { selectClients } from '../database/clientRepository';
import { selectSettings } from '../database/settingsRepository';
import { selectSignatures } from '../database/signatureRepository';
import {
  selectReportTimesheets,
  selectTimesheets,
} from '../database/timesheetRepository';
import { AppError } from '../domain/AppError';
import { splitIntoBatches } from '../domain/collections';
import { getMonthBounds } from '../domain/dates';
import { buildFileName } from '../domain/fileNames';
import { formatMonth } from '../domain/formatting';
import { MAX_REPORT_TIMESHEET_COUNT } from '../domain/limits';
import { buildMonthlyCsv } from '../domain/monthlyCsv';
import { summarizeTimesheets } from '../domain/monthlyReport';
import { NO_CLIENT_LABEL } from '../labels';
import { buildMonthlyReportHtml } from '../pdf/monthlyReport';
import { buildTimesheetPages } from '../pdf/timesheetPages';
import { COLLECTION_OWNER_ID, createSharePath } from './files';
import {
  buildPrintData,
  loadPrintImages,
  omitMissingImages,
} from './printData';
import { renderSharedPdf } from './shareTimesheet';

const TIMESHEETS_PER_PROGRESS_STEP = 20;

/** `clientId` narrows the report: undefined covers all, and null those without a client. */
export async function getMonthlyReport(database, { month, clientId }) {
  const clientsById = new Map(
    (await selectClients(database)).map(client => [client.id, client]),
  );
  const monthTimesheets = await selectReportTimesheets(
    database,
    getMonthBounds(month),
  );
  const isNarrowed = clientId !== undefined;
  const timesheets = monthTimesheets
    .filter(timesheet => !isNarrowed || timesheet.clientId === clientId)
    .map(timesheet => {
      const client = clientsById.get(timesheet.clientId) ?? null;
      return { ...timesheet, client, clientName: client?.name ?? '' };
    });
  return {
    selection: { month, clientId },
    month,
    clientName: isNarrowed
      ? (clientsById.get(clientId)?.name ?? NO_CLIENT_LABEL)
      : '',
    timesheets,
    ...summarizeTimesheets(timesheets),
  };
}

function buildReportFileName({ month, clientName }, extension) {
  return buildFileName(['Stunden', month, clientName], extension);
}

export async function shareMonthlyCsv({ fileSystem, shareFile }, report) {
  const path = createSharePath(
    fileSystem,
    COLLECTION_OWNER_ID,
    buildReportFileName(report, 'csv'),
  );
  await fileSystem.writeFile(path, buildMonthlyCsv(report.timesheets), 'utf8');
  await shareFile({
    path,
    mimeType: 'text/csv',
    subject: `Stunden ${formatMonth(report.month)}`,
  });
}

async function loadPrintDataList(database, reportTimesheets) {
  const clientsByTimesheetId = new Map(
    reportTimesheets.map(({ id, client }) => [id, client]),
  );
  const timesheetIds = [...clientsByTimesheetId.keys()];
  const timesheets = await selectTimesheets(database, timesheetIds);
  const settings = await selectSettings(database);
  const signatures = await selectSignatures(database, timesheetIds);
  const validSignatures = new Map(
    signatures
      .filter(({ valid }) => valid)
      .map(signature => [signature.timesheetId, signature]),
  );
  return timesheets.map(timesheet =>
    buildPrintData({
      timesheet,
      client: clientsByTimesheetId.get(timesheet.id),
      signature: validSignatures.get(timesheet.id) ?? null,
      settings,
    }),
  );
}

function yieldToEventLoop() {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Builds the summary and every timesheet of a non-empty `report` as one document. */
export async function getMonthlyReportDocument(
  { database, fileSystem },
  report,
  onProgress,
) {
  const timesheetCount = report.timesheets.length;
  if (timesheetCount > MAX_REPORT_TIMESHEET_COUNT) {
    throw new AppError(
      'reportTooLarge',
      `Report too large: timesheetCount=${timesheetCount}`,
    );
  }
  const storedPrintDataList = await loadPrintDataList(
    database,
    report.timesheets,
  );
  const { imageDataUris, hasMissingImage } = await loadPrintImages(
    fileSystem,
    storedPrintDataList,
  );
  const printDataList = storedPrintDataList.map(printData =>
    omitMissingImages(printData, imageDataUris),
  );
  const batches = splitIntoBatches(printDataList, TIMESHEETS_PER_PROGRESS_STEP);
  const timesheetPages = [];
  for (const [batchIndex, batch] of batches.entries()) {
    timesheetPages.push(...batch.flatMap(buildTimesheetPages));
    onProgress((batchIndex + 1) / batches.length);
    await yieldToEventLoop();
  }
  const { settings } = printDataList[0];
  return {
    ...buildMonthlyReportHtml({
      report,
      settings,
      timesheetPages,
      imageDataUris,
    }),
    hasMissingImage,
  };
}

export async function shareMonthlyReportPdf(dependencies, report, pdfDocument) {
  const file = await renderSharedPdf(dependencies, pdfDocument, {
    ownerId: COLLECTION_OWNER_ID,
    fileName: buildReportFileName(report, 'pdf'),
  });
  await dependencies.shareFile(file);
}
