import { addDays } from 'date-fns/addDays';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { toIsoDate } from './dates';
import { getHolidayName } from './holidays';

export const DAY_TYPES = ['normal', 'weekend', 'holiday'];

export function getDefaultDayType(isoDate, holidayState) {
  if (getHolidayName(isoDate, holidayState)) {
    return 'holiday';
  }
  return isWeekend(parseISO(isoDate)) ? 'weekend' : 'normal';
}

export function getNextWorkingDate(isoDate, holidayState) {
  let nextDate = isoDate;
  do {
    nextDate = toIsoDate(addDays(parseISO(nextDate), 1));
  } while (getDefaultDayType(nextDate, holidayState) !== 'normal');
  return nextDate;
}
