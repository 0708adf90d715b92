import { selectClient } from '../database/clientRepository';
import { selectSettings } from '../database/settingsRepository';
import { buildExamplePrintData } from '../domain/exampleTimesheet';
import { formatDate } from '../domain/formatting';
import { parseContentSnapshot } from '../domain/snapshot';
import { buildPdfDocument } from '../pdf/document';
import { buildTimesheetPages } from '../pdf/timesheetPages';
import {
  buildPrintData,
  loadPrintImages,
  omitMissingImages,
} from './printData';
import { getTimesheetDetails } from './timesheets';

async function buildDocument(fileSystem, printData) {
  const { timesheet, template } = printData;
  const { imageDataUris, hasMissingImage } = await loadPrintImages(fileSystem, [
    printData,
  ]);
  const pdfDocument = buildPdfDocument({
    title: `${template.title} ${timesheet.jobNumber} vom ${formatDate(timesheet.billingDate)}`,
    pages: buildTimesheetPages(omitMissingImages(printData, imageDataUris)),
    imageDataUris,
  });
  return { ...pdfDocument, hasMissingImage };
}

/** Builds the current version of a timesheet, or with `signatureId` the version signed then. */
export async function getTimesheetPreview(
  { database, fileSystem },
  { timesheetId, signatureId },
) {
  const { timesheet, signatures, validSignature } = await getTimesheetDetails(
    database,
    timesheetId,
  );
  const signature = signatureId
    ? signatures.find(({ id }) => id === signatureId)
    : validSignature;
  const { clientId } = signature
    ? parseContentSnapshot(signature.contentSnapshot)
    : timesheet;
  const client = await selectClient(database, clientId);
  const printData = buildPrintData({
    timesheet,
    client,
    signature,
    settings: await selectSettings(database),
  });
  return {
    timesheetId,
    status: timesheet.status,
    templateName: client?.template ? client.name : 'Standard',
    printData,
    pdfDocument: await buildDocument(fileSystem, printData),
  };
}

/** Builds a sample timesheet for `client` and its `template`, which need not be saved. */
export async function getExampleDocument({ database, fileSystem }, client) {
  const settings = await selectSettings(database);
  return buildDocument(
    fileSystem,
    buildExamplePrintData({ client, template: client.template, settings }),
  );
}
