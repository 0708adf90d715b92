export const DEFAULT_SETTINGS = {
  companyName: '',
  companyAddress: '',
  logoUri: null,
  defaultBreak: 30,
  jobPrefix: '',
  holidayState: null,
  lastBackupAt: null,
  backupReminderDismissedAt: null,
};
