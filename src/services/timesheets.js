import { selectClient } from '../database/clientRepository';
import { selectExports } from '../database/exportRepository';
import {
  invalidateSignatures,
  selectSignatures,
} from '../database/signatureRepository';
import {
  selectTimesheet,
  upsertTimesheet,
} from '../database/timesheetRepository';
import { AppError } from '../domain/AppError';
import { getCurrentTimestamp } from '../domain/dates';
import { resolveBaseJobNumber } from '../domain/jobNumber';
import { createContentSnapshot, hasEqualContent } from '../domain/snapshot';
import { getStatusAfterContentChange } from '../domain/status';
import { addDerivedMinutes } from '../domain/workingTime';

export async function getTimesheet(database, timesheetId) {
  const timesheet = await selectTimesheet(database, timesheetId);
  if (!timesheet) {
    throw new AppError(
      'timesheetNotFound',
      `Timesheet not found: timesheetId=${timesheetId}`,
    );
  }
  return timesheet;
}

/** Returns a timesheet with its client, signatures and exports; both lists are newest first. */
export async function getTimesheetDetails(database, timesheetId) {
  const timesheet = await getTimesheet(database, timesheetId);
  const signatures = await selectSignatures(database, [timesheetId]);
  const exportRecords = await selectExports(database, [timesheetId]);
  const contentSnapshot = createContentSnapshot(timesheet);
  return {
    timesheet,
    client: await selectClient(database, timesheet.clientId),
    signatures,
    validSignature: signatures.find(signature => signature.valid) ?? null,
    exportRecords: exportRecords.map(record => ({
      ...record,
      isOutdated: record.contentSnapshot !== contentSnapshot,
    })),
  };
}

/** Creates or updates a timesheet and returns it. Changed content invalidates its signature. */
export function saveTimesheet(database, timesheet) {
  return database.runInTransaction(async transaction => {
    const storedTimesheet = await selectTimesheet(transaction, timesheet.id);
    if (storedTimesheet && hasEqualContent(storedTimesheet, timesheet)) {
      return storedTimesheet;
    }
    const timestamp = getCurrentTimestamp();
    const savedTimesheet = {
      ...addDerivedMinutes(timesheet),
      baseJobNumber: resolveBaseJobNumber(timesheet),
      status: storedTimesheet
        ? getStatusAfterContentChange(storedTimesheet)
        : 'draft',
      createdAt: storedTimesheet?.createdAt ?? timestamp,
      updatedAt: timestamp,
    };
    await upsertTimesheet(transaction, savedTimesheet);
    await invalidateSignatures(transaction, timesheet.id);
    return savedTimesheet;
  });
}
