import { DEFAULT_SETTINGS } from './settings';
import { hasEqualContent } from './snapshot';
import { hasValidSignature } from './status';

/** Returns the backup's values for the settings that still have their default on the device. */
export function findSettingsToImport(backupSettings, storedSettings) {
  return Object.fromEntries(
    Object.entries(backupSettings).filter(
      ([name, value]) =>
        storedSettings[name] === DEFAULT_SETTINGS[name] &&
        value !== DEFAULT_SETTINGS[name],
    ),
  );
}

function findMissingRecords(records, storedRecords) {
  return records.filter(
    record => !storedRecords.some(({ id }) => id === record.id),
  );
}

function differsFromStored(timesheet, storedTimesheet) {
  const isSignedInBackupOnly =
    hasValidSignature(timesheet) && !hasValidSignature(storedTimesheet);
  return isSignedInBackupOnly || !hasEqualContent(timesheet, storedTimesheet);
}

/** Decides what an import adds and what it reports. Nothing stored is ever replaced. */
export function planTimesheetImport({
  timesheets,
  storedTimesheets,
  usedJobNumbers,
}) {
  const plan = {
    newTimesheets: [],
    newSignatures: [],
    newExports: [],
    differingTimesheets: [],
    conflictingTimesheets: [],
  };
  for (const timesheet of timesheets) {
    const storedTimesheet = storedTimesheets.find(
      ({ id }) => id === timesheet.id,
    );
    if (storedTimesheet) {
      const missingSignatures = findMissingRecords(
        timesheet.signatures,
        storedTimesheet.signatures,
      );
      // Only signing makes a stored timesheet signed, so these join its history.
      plan.newSignatures.push(
        ...missingSignatures.map(signature => ({ ...signature, valid: false })),
      );
      plan.newExports.push(
        ...findMissingRecords(
          timesheet.exportRecords,
          storedTimesheet.exportRecords,
        ),
      );
      if (differsFromStored(timesheet, storedTimesheet)) {
        plan.differingTimesheets.push(timesheet);
      }
    } else if (usedJobNumbers.includes(timesheet.jobNumber)) {
      plan.conflictingTimesheets.push(timesheet);
    } else {
      plan.newTimesheets.push(timesheet);
      plan.newSignatures.push(...timesheet.signatures);
      plan.newExports.push(...timesheet.exportRecords);
    }
  }
  return plan;
}
