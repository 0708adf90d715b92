import slugify from 'slugify';

const MAX_PART_LENGTH = 60;

function toAsciiPart(text) {
  const words = text.replace(/[/\\.:_]/g, ' ');
  const slug = slugify(words, { locale: 'de', strict: true });
  // slugify writes "Öz" as "OEz".
  return slug.replace(/([AOU])E(?=[a-z])/g, '$1e').slice(0, MAX_PART_LENGTH);
}

/** Returns an ASCII name, because iOS Mail damages attachments with other names. */
export function buildFileName(parts, extension) {
  return `${parts.map(toAsciiPart).filter(Boolean).join('_')}.${extension}`;
}

export function buildTimesheetFileName(
  { jobNumber, billingDate },
  suffix = '',
) {
  return buildFileName(
    ['Stundenzettel', jobNumber, billingDate, suffix],
    'pdf',
  );
}

export const EXPORT_URI_PATTERN = /^exports\/[\w-]+\.pdf$/;

/** The id keeps the files of "2026/041" and "2026-041" apart. */
export function buildExportUri(timesheet, exportId) {
  return `exports/${buildTimesheetFileName(timesheet, exportId)}`;
}
