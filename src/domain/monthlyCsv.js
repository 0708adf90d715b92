import Papa from 'papaparse';
import { DAY_TYPE_LABELS, STATUS_LABELS } from '../labels';
import {
  formatDate,
  formatDecimalHours,
  formatUngroupedNumber,
} from './formatting';

const FORMULA_START = /^[=+\-@]/;
// Spreadsheets would turn "0099" into 99, "1e3" into 1000, and "2027-01" or "MAI-12" into a date.
const NUMBER_LIKE_TEXT = /^[\d.,(][\d .,:/()%€e+-]*$/i;
const MONTH_LIKE_TEXT =
  /^(jan|feb|mär|mrz|apr|mai|jun|jul|aug|sep|okt|nov|dez)[ ./-]*\d+$/i;
const UNCHANGED_INTEGER = /^[1-9]\d{0,10}$/;

function toTextCell(text) {
  if (FORMULA_START.test(text)) {
    return `'${text}`;
  }
  const isConverted =
    MONTH_LIKE_TEXT.test(text) ||
    (NUMBER_LIKE_TEXT.test(text) && !UNCHANGED_INTEGER.test(text));
  return isConverted ? `="${text}"` : text;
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
