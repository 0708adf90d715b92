import { selectExports } from '../database/exportRepository';
import { selectSignatures } from '../database/signatureRepository';
import { selectTimesheets } from '../database/timesheetRepository';
import { groupBy } from '../domain/collections';

/** Returns the timesheets as a backup holds them: with `signatures` and `exportRecords`, oldest first. */
export async function loadTimesheetsWithHistory(database, timesheetIds) {
  const groupByTimesheet = records =>
    groupBy(records.reverse(), record => record.timesheetId);
  const signatures = groupByTimesheet(
    await selectSignatures(database, timesheetIds),
  );
  const exportRecords = groupByTimesheet(
    await selectExports(database, timesheetIds),
  );
  return (await selectTimesheets(database, timesheetIds)).map(timesheet => ({
    ...timesheet,
    signatures: signatures.get(timesheet.id) ?? [],
    exportRecords: exportRecords.get(timesheet.id) ?? [],
  }));
}

export function listExportUris(timesheets) {
  return timesheets.flatMap(({ exportRecords }) =>
    exportRecords.map(record => record.fileUri),
  );
}
