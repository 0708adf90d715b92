export const STATUSES = ['draft', 'signed', 'invalidated', 'exported'];

export function hasValidSignature({ status }) {
  return status === 'signed' || status === 'exported';
}

export function getStatusAfterContentChange(timesheet) {
  return hasValidSignature(timesheet) ? 'invalidated' : timesheet.status;
}

export function getStatusAfterExport({ status }) {
  return status === 'signed' ? 'exported' : status;
}
