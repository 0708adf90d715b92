import { DAY_TYPE_LABELS, FIELD_LABELS, NO_CLIENT_LABEL } from '../labels';
import { diffSnapshots } from './diffSnapshots';
import {
  formatDate,
  formatDistance,
  formatMinutes,
  formatNumber,
  formatOptionalWorkerDetails,
  formatQuantity,
  formatShift,
  joinDetails,
} from './formatting';
import { createContentSnapshot, parseClientSnapshot } from './snapshot';

const VALUE_FORMATTERS = {
  billingDate: formatDate,
  dayType: dayType => DAY_TYPE_LABELS[dayType],
  distanceKm: formatDistance,
  breakMinutes: formatMinutes,
  travelMinutes: formatMinutes,
  quantity: formatNumber,
};

const ROW_FORMATTERS = {
  workerEntries: entry =>
    joinDetails([
      entry.name,
      formatShift(entry),
      formatOptionalWorkerDetails(entry),
    ]),
  materialLines: line => joinDetails([line.description, formatQuantity(line)]),
};

function formatValue(field, value) {
  if (value === null || value === '') {
    return '–';
  }
  return VALUE_FORMATTERS[field]?.(value) ?? value;
}

function describeChange({ type, field, row, rowTitle, oldValue, newValue }) {
  const label = FIELD_LABELS[field];
  switch (type) {
    case 'added':
      return {
        label: `${label} hinzugefügt`,
        newText: ROW_FORMATTERS[field](row),
      };
    case 'removed':
      return {
        label: `${label} entfernt`,
        oldText: ROW_FORMATTERS[field](row),
      };
    case 'reordered':
      return { label, newText: 'Reihenfolge geändert' };
    default:
      return {
        label: rowTitle ? `${rowTitle}: ${label}` : label,
        oldText: formatValue(field, oldValue),
        newText: formatValue(field, newValue),
      };
  }
}

/** Lists what differs between `signature` and the current data as `{ label, oldText, newText }`. */
export function describeChanges({ signature, timesheet, client }) {
  const clientNames = {
    oldValue:
      parseClientSnapshot(signature.clientSnapshot)?.name ?? NO_CLIENT_LABEL,
    newValue: client?.name ?? NO_CLIENT_LABEL,
  };
  return diffSnapshots(
    signature.contentSnapshot,
    createContentSnapshot(timesheet),
  ).map(change =>
    describeChange(
      change.field === 'clientId' ? { ...change, ...clientNames } : change,
    ),
  );
}
