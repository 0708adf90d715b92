import {
  getDefaultDayType,
  getNextWorkingDate,
} from '../../src/domain/dayType';

test.each([
  ['2027-01-08', null, 'normal'],
  ['2027-01-09', null, 'weekend'],
  ['2027-01-10', null, 'weekend'],
  ['2027-01-06', 'BY', 'holiday'],
  ['2027-01-06', 'HH', 'normal'],
  ['2027-01-01', null, 'normal'],
  ['2025-05-08', 'BE', 'holiday'],
  ['2028-06-17', 'BE', 'holiday'],
])('%s in state %s preselects %s', (isoDate, holidayState, expected) => {
  expect(getDefaultDayType(isoDate, holidayState)).toBe(expected);
});

test('ranks a public holiday above a weekend', () => {
  expect(getDefaultDayType('2027-05-01', 'HH')).toBe('holiday');
});

test('skips weekends and holidays for the next working date', () => {
  expect(getNextWorkingDate('2027-03-25', 'BY')).toBe('2027-03-30');
});
