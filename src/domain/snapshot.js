import stringify from 'fast-json-stable-stringify';
import {
  EMPTY_CONTENT,
  EMPTY_MATERIAL_LINE,
  EMPTY_WORKER_ENTRY,
} from './timesheet';
import { addDerivedMinutes } from './workingTime';

const EMPTY_CLIENT_CONTENT = { name: '', contact: '' };

function isEmptyValue(value) {
  return value === null || value === undefined || value.length === 0;
}

// Empty fields are omitted so that a field added in a later release changes no snapshot.
function pickFilledFields(record, emptyRecord) {
  return Object.fromEntries(
    Object.keys(emptyRecord)
      .map(fieldName => [fieldName, record[fieldName]])
      .filter(([, value]) => !isEmptyValue(value)),
  );
}

/** Returns the canonical JSON of every field that a signature covers. */
export function createContentSnapshot(timesheet) {
  const content = {
    ...timesheet,
    workerEntries: timesheet.workerEntries.map(entry =>
      pickFilledFields(entry, EMPTY_WORKER_ENTRY),
    ),
    materialLines: timesheet.materialLines.map(line =>
      pickFilledFields(line, EMPTY_MATERIAL_LINE),
    ),
  };
  return stringify(pickFilledFields(content, EMPTY_CONTENT));
}

/** Returns the content in the shape of a timesheet, without ids, status and timestamps. */
export function parseContentSnapshot(contentSnapshot) {
  const content = { ...EMPTY_CONTENT, ...JSON.parse(contentSnapshot) };
  return addDerivedMinutes({
    ...content,
    workerEntries: content.workerEntries.map(entry => ({
      ...EMPTY_WORKER_ENTRY,
      ...entry,
    })),
    materialLines: content.materialLines.map(line => ({
      ...EMPTY_MATERIAL_LINE,
      ...line,
    })),
  });
}

export function hasEqualContent(leftTimesheet, rightTimesheet) {
  return (
    createContentSnapshot(leftTimesheet) ===
    createContentSnapshot(rightTimesheet)
  );
}

/** `client` is null for a timesheet without a client. */
export function createClientSnapshot(client) {
  return stringify(client && pickFilledFields(client, EMPTY_CLIENT_CONTENT));
}

/** Returns `{ name, contact }`, or null for a timesheet without a client. */
export function parseClientSnapshot(clientSnapshot) {
  const client = JSON.parse(clientSnapshot);
  return client && { ...EMPTY_CLIENT_CONTENT, ...client };
}
