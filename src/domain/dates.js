import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date; `toISOString` would shift it by the UTC offset. */
export function toIsoDate(date) {
  return format(date, 'yyyy-MM-dd');
}

/** "2027-01-08" gives "2027-01". */
export function toIsoMonth(isoDate) {
  return isoDate.slice(0, 7);
}

export function addIsoMonths(isoMonth, monthCount) {
  return toIsoMonth(toIsoDate(addMonths(parseISO(isoMonth), monthCount)));
}

/** Returns inclusive bounds for comparing ISO dates as text. */
export function getMonthBounds(isoMonth) {
  return { firstDate: `${isoMonth}-01`, lastDate: `${isoMonth}-31` };
}

export function getCurrentDate() {
  return toIsoDate(new Date());
}

export function getCurrentTimestamp() {
  return new Date().toISOString();
}
