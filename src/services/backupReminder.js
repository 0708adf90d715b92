import { differenceInDays } from 'date-fns/differenceInDays';
import { selectSettings } from '../database/settingsRepository';
import { selectEarliestSignedAt } from '../database/signatureRepository';
import { getCurrentTimestamp } from '../domain/dates';
import { updateSettings } from './settings';

export const REMINDER_INTERVAL_DAYS = 30;

function hasIntervalElapsed(timestamp) {
  return (
    differenceInDays(new Date(), new Date(timestamp)) >= REMINDER_INTERVAL_DAYS
  );
}

/** True once a signature has been outside every backup for 30 days, unless recently dismissed. */
export async function isBackupReminderDue(database) {
  const { lastBackupAt, backupReminderDismissedAt } =
    await selectSettings(database);
  if (
    backupReminderDismissedAt &&
    !hasIntervalElapsed(backupReminderDismissedAt)
  ) {
    return false;
  }
  const earliestSignedAt = await selectEarliestSignedAt(database, lastBackupAt);
  return earliestSignedAt !== null && hasIntervalElapsed(earliestSignedAt);
}

export function dismissBackupReminder(database) {
  return updateSettings(database, {
    backupReminderDismissedAt: getCurrentTimestamp(),
  });
}
