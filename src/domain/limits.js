export const MAX_WORKER_COUNT = 4;
export const MAX_MATERIAL_LINE_COUNT = 200;
export const MAX_BREAK_MINUTES = 600;
export const MAX_TRAVEL_MINUTES = 1440;
export const MAX_DISTANCE_KM = 9999.9;
export const MAX_QUANTITY = 999_999.999;

/** Maximum length of each text field, in UTF-16 code units. */
export const MAX_TEXT_LENGTHS = {
  jobNumber: 40,
  location: 200,
  workDescription: 5000,
  workerName: 60,
  qualification: 30,
  materialDescription: 200,
  unit: 20,
  signerName: 60,
  remark: 300,
  clientName: 80,
  clientContact: 120,
  clientNotes: 1000,
  templateTitle: 40,
  footerText: 300,
  companyName: 80,
  companyAddress: 200,
  jobPrefix: 20,
};

export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_FORM_MEGABYTES = 20;
export const MAX_BACKUP_MEGABYTES = 20_000;
export const MAX_BACKUP_ENTRY_MEGABYTES = 200;
export const MAX_REPORT_TIMESHEET_COUNT = 200;
