import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { parseISO } from 'date-fns/parseISO';
import { NEXT_DAY_LABEL } from '../labels';
import { endsOnNextDay } from './workingTime';

const numberFormat = new Intl.NumberFormat('de-DE', {
  maximumFractionDigits: 3,
});
const hoursFormat = new Intl.NumberFormat('de-DE', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** 1234.5 gives "1.234,5". */
export function formatNumber(value) {
  return numberFormat.format(value);
}

/** Gives "" for null. */
export function formatOptionalNumber(value) {
  return value === null ? '' : formatNumber(value);
}

/** 1250 gives "1250", because "1.250" is ambiguous in an input or a CSV file. */
export function formatUngroupedNumber(value) {
  return String(value).replace('.', ',');
}

/** (2, "Seite", "Seiten") gives "2 Seiten". */
export function formatCount(count, singular, plural) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** 450 gives "7,50". */
export function formatDecimalHours(minutes) {
  return hoursFormat.format(minutes / 60);
}

/** 450 gives "7,50 h". */
export function formatHours(minutes) {
  return `${formatDecimalHours(minutes)} h`;
}

/** 450 gives "7:30". */
export function formatDuration(minutes) {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Gives "1,50 h Fahrzeit", or "" for 0. */
export function formatTravelHours(travelMinutes) {
  return travelMinutes > 0 ? `${formatHours(travelMinutes)} Fahrzeit` : '';
}

export function formatMinutes(minutes) {
  return `${minutes} Min.`;
}

export function formatDistance(distanceKm) {
  return `${formatNumber(distanceKm)} km`;
}

/** Gives "12,5 m", "12,5", "pauschal" or "". */
export function formatQuantity({ quantity, unit }) {
  return `${formatOptionalNumber(quantity)} ${unit}`.trim();
}

/** Gives "15:30", "02:00 +1 Tag" after midnight, or "" without an end. */
export function formatEndTime(workerEntry) {
  return endsOnNextDay(workerEntry)
    ? `${workerEntry.end} ${NEXT_DAY_LABEL}`
    : (workerEntry.end ?? '');
}

/** Gives "07:00–15:30 · 30 Min. Pause". */
export function formatShift(workerEntry) {
  const { start, end, breakMinutes } = workerEntry;
  if (!start || !end) {
    return 'Zeiten fehlen';
  }
  const breakText =
    breakMinutes > 0 ? `${formatMinutes(breakMinutes)} Pause` : 'ohne Pause';
  return joinDetails([`${start}–${formatEndTime(workerEntry)}`, breakText]);
}

/** Gives "Geselle · 45 Min. Fahrzeit", or "" without either value. */
export function formatOptionalWorkerDetails({ qualification, travelMinutes }) {
  return joinDetails([
    qualification,
    travelMinutes && `${formatMinutes(travelMinutes)} Fahrzeit`,
  ]);
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

function formatIsoText(isoText, pattern) {
  return format(parseISO(isoText), pattern, { locale: de });
}

/** Gives "08.01.2027" for an ISO date or timestamp. */
export function formatDate(isoText) {
  return formatIsoText(isoText, 'dd.MM.yyyy');
}

/** Gives "Fr., 08.01.". */
export function formatDayOfMonth(isoDate) {
  return formatIsoText(isoDate, 'EEE, dd.MM.');
}

/** Gives "Fr., 08.01.2027". */
export function formatShortWeekdayDate(isoDate) {
  return formatIsoText(isoDate, 'EEE, dd.MM.yyyy');
}

/** Gives "Freitag, 08.01.2027". */
export function formatWeekdayDate(isoDate) {
  return formatIsoText(isoDate, 'EEEE, dd.MM.yyyy');
}

/** Gives "Freitag, 8. Januar 2027". */
export function formatLongDate(isoDate) {
  return formatIsoText(isoDate, 'EEEE, d. MMMM yyyy');
}

/** "2027-01" gives "Januar 2027". */
export function formatMonth(isoMonth) {
  return formatIsoText(isoMonth, 'MMMM yyyy');
}

/** Gives "08.01.2027, 15:42 Uhr" in the device's time zone. */
export function formatTimestamp(timestamp) {
  return formatIsoText(timestamp, "dd.MM.yyyy, HH:mm 'Uhr'");
}
