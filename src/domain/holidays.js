import { getHolidays } from 'feiertagejs';

export const STATE_NAMES = {
  BW: 'Baden-Württemberg',
  BY: 'Bayern',
  BE: 'Berlin',
  BB: 'Brandenburg',
  HB: 'Bremen',
  HH: 'Hamburg',
  HE: 'Hessen',
  MV: 'Mecklenburg-Vorpommern',
  NI: 'Niedersachsen',
  NW: 'Nordrhein-Westfalen',
  RP: 'Rheinland-Pfalz',
  SL: 'Saarland',
  SN: 'Sachsen',
  ST: 'Sachsen-Anhalt',
  SH: 'Schleswig-Holstein',
  TH: 'Thüringen',
};

// feiertagejs lacks these one-time holidays.
const ONE_TIME_HOLIDAY_NAMES = {
  BE: {
    '2020-05-08': 'Tag der Befreiung',
    '2025-05-08': 'Tag der Befreiung',
    '2028-06-17': 'Jahrestag des Volksaufstands vom 17. Juni 1953',
  },
};

/** Returns null on other dates and when `holidayState` is null. */
export function getHolidayName(isoDate, holidayState) {
  if (!holidayState) {
    return null;
  }
  const year = Number(isoDate.slice(0, 4));
  // Only the UTC date of an entry is the same in every time zone.
  const holiday = getHolidays(year, holidayState).find(({ date }) =>
    date.toISOString().startsWith(isoDate),
  );
  return (
    holiday?.translate('de') ??
    ONE_TIME_HOLIDAY_NAMES[holidayState]?.[isoDate] ??
    null
  );
}
