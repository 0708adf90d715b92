import Papa from 'papaparse';
import { DAY_TYPE_LABELS, STATUS_LABELS } from '../labels';
import {
  formatDate,
  formatDecimalHours,
  formatUngroupedNumber,
} from './formatting';

const FORMULA_START = /^[=+\-@]/;
// Spreadsheets would turn "0099" into 99, "2027-01" into a date and "1e3" into 1000.
const NUMBER_LIKE_TEXT = /^[\d.,(][\d .,:/()%€e+-]*$/i;
const UNCHANGED_INTEGER = /^[1-9]\d{0,10}$/;

function toTextCell(text) {
  if (FORMULA_START.test(text)) {
    return `'${text}`;
  }
  return NUMBER_LIKE_TEXT.test(text) && !UNCHANGED_INTEGER.test(text)
    ? `="${text}"`
    : text;
}

function buildRow(timesheet, entry, entryIndex) {
  return {
    Datum: formatDate(timesheet.billingDate),
    Auftragsnummer: toTextCell(timesheet.jobNumber),
    Kunde: toTextCell(timesheet.clientName),
    Einsatzort: toTextCell(timesheet.location),
    Tagesart: DAY_TYPE_LABELS[timesheet.dayType],
    Mitarbeiter: toTextCell(entry.name),
    Qualifikation: toTextCell(entry.qualification),
    Beginn: entry.start,
    Ende: entry.end,
    'Pause (Min.)': entry.breakMinutes,
    'Arbeitszeit (Min.)': entry.minutes,
    Stunden: formatDecimalHours(entry.minutes),
    'Fahrzeit (Min.)': entry.travelMinutes,
    // Once per timesheet, so that the column sums correctly.
    'Fahrtstrecke (km)':
      entryIndex === 0 ? formatUngroupedNumber(timesheet.distanceKm) : '',
    Status: STATUS_LABELS[timesheet.status],
  };
}

/** Returns one row per worker entry, in the dialect that German Excel opens directly. */
export function buildMonthlyCsv(timesheets) {
  const rows = timesheets.flatMap(timesheet =>
    timesheet.workerEntries.map((entry, index) =>
      buildRow(timesheet, entry, index),
    ),
  );
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows, { delimiter: ';', newline: '\r\n' })}\r\n`;
}
