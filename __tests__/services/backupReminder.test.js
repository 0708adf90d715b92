import {
  dismissBackupReminder,
  isBackupReminderDue,
} from '../../src/services/backupReminder';
import { updateSettings } from '../../src/services/settings';
import { setFakeTime } from '../../test-utils/clock';
import { openTestDatabase } from '../../test-utils/dependencies';
import { createSignedTimesheet } from '../../test-utils/records';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
  setFakeTime('2027-01-01T12:00');
  await createSignedTimesheet(database);
});

test.each([
  ['2027-01-30T12:00', false],
  ['2027-01-31T12:00', true],
])(
  'for work signed on 1 January, on %s it is due: %s',
  async (time, expected) => {
    setFakeTime(time);

    expect(await isBackupReminderDue(database)).toBe(expected);
  },
);

test('is not due when a backup holds all signed work', async () => {
  await updateSettings(database, { lastBackupAt: '2027-01-03T00:00:00.000Z' });
  setFakeTime('2028-01-01');

  expect(await isBackupReminderDue(database)).toBe(false);
});

test('returns 30 days after it was dismissed', async () => {
  setFakeTime('2027-02-01');
  await dismissBackupReminder(database);
  setFakeTime('2027-03-04');

  expect(await isBackupReminderDue(database)).toBe(true);
});
