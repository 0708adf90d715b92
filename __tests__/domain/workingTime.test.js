import {
  calculateWorkerMinutes,
  getWorkingTimeHints,
  hasValidWorkingTime,
} from '../../src/domain/workingTime';

test.each([
  ['07:00', '15:30', 30, 480],
  ['22:00', '02:00', 0, 240],
  ['00:00', '24:00', 0, 1440],
  ['22:00', '00:00', 0, 120],
])(
  '%s–%s with a break of %d gives %d minutes',
  (start, end, breakMinutes, expected) => {
    expect(calculateWorkerMinutes({ start, end, breakMinutes })).toBe(expected);
  },
);

test.each([
  ['07:00', '07:00', 0],
  ['07:00', '07:30', 30],
  ['07:00', '07:15', 30],
  ['07:00', null, 0],
])('%s–%s with a break of %d is invalid', (start, end, breakMinutes) => {
  expect(hasValidWorkingTime({ start, end, breakMinutes })).toBe(false);
});

test.each([
  ['13:00', 0, []],
  ['13:01', 0, ['breakUnder30Minutes']],
  ['16:30', 30, []],
  ['16:31', 30, ['breakUnder45Minutes']],
  ['17:45', 45, []],
  ['17:46', 45, ['overTenHours']],
  ['06:30', 45, ['overTenHours']],
  ['08:00', 30, []],
  ['08:00', 31, ['breakLongerThanWork']],
])(
  '07:00–%s with a break of %d gives the hints %j',
  (end, breakMinutes, expected) => {
    expect(getWorkingTimeHints({ start: '07:00', end, breakMinutes })).toEqual(
      expected,
    );
  },
);
