import {
  formatDistance,
  formatHours,
  formatShift,
  formatShortWeekdayDate,
} from '../../src/domain/formatting';

test.each([
  [450, '7,50 h'],
  [500, '8,33 h'],
  [90_000, '1.500,00 h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(formatHours(minutes)).toBe(expected);
});

test('groups the thousands of a distance', () => {
  expect(formatDistance(1234.5)).toBe('1.234,5 km');
});

test('marks an end after midnight with "+1 Tag"', () => {
  expect(formatShift({ start: '22:00', end: '02:00', breakMinutes: 0 })).toBe(
    '22:00–02:00 +1 Tag · ohne Pause',
  );
});

test('formats a date with its German weekday', () => {
  expect(formatShortWeekdayDate('2027-06-01')).toBe('Di., 01.06.2027');
});
