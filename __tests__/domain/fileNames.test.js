import { buildTimesheetFileName } from '../../src/domain/fileNames';

test.each([
  ['2026/041', 'Stundenzettel_2026-041_2027-01-08.pdf'],
  ['MÜ #1?', 'Stundenzettel_MUE-1_2027-01-08.pdf'],
  ['Öztürk', 'Stundenzettel_Oeztuerk_2027-01-08.pdf'],
  ['../../x', 'Stundenzettel_x_2027-01-08.pdf'],
  ['工事', 'Stundenzettel_2027-01-08.pdf'],
])('names the PDF of job %j %s', (jobNumber, expected) => {
  expect(buildTimesheetFileName({ jobNumber, billingDate: '2027-01-08' })).toBe(
    expected,
  );
});
