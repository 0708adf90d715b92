import { selectClient } from '../database/clientRepository';
import {
  insertSignatures,
  invalidateSignatures,
} from '../database/signatureRepository';
import { updateTimesheetStatus } from '../database/timesheetRepository';
import { AppError } from '../domain/AppError';
import { getCurrentTimestamp } from '../domain/dates';
import { createSignature } from '../domain/signature';
import { findMissingFields } from '../domain/timesheet';
import { getTimesheet } from './timesheets';

/** Appends a signature over the stored content and returns it. */
export function signTimesheet(
  database,
  timesheetId,
  { signerName, remark, strokes },
) {
  return database.runInTransaction(async transaction => {
    const timesheet = await getTimesheet(transaction, timesheetId);
    if (findMissingFields(timesheet).length > 0) {
      throw new AppError(
        'timesheetIncomplete',
        `Timesheet is incomplete: timesheetId=${timesheetId}`,
      );
    }
    const client = await selectClient(transaction, timesheet.clientId);
    const signedAt = getCurrentTimestamp();
    const signature = createSignature({
      timesheet,
      client,
      signerName,
      remark,
      strokes,
      signedAt,
    });
    await invalidateSignatures(transaction, timesheetId);
    await insertSignatures(transaction, [signature]);
    await updateTimesheetStatus(transaction, timesheetId, {
      status: 'signed',
      updatedAt: signedAt,
    });
    return signature;
  });
}
