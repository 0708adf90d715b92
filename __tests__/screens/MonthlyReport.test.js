import { screen } from '@testing-library/react-native';
import { setFakeTime } from '../../test-utils/clock';
import {
  createTestDependencies,
  readLastSharedFile,
} from '../../test-utils/dependencies';
import {
  createClient,
  createSignedTimesheet,
  createTimesheet,
} from '../../test-utils/records';
import {
  expectText,
  openScreen,
  pressButtons,
  selectOption,
} from '../../test-utils/userActions';

let dependencies;

beforeEach(async () => {
  setFakeTime('2027-01-20');
  dependencies = await createTestDependencies();
  const { database } = dependencies;
  await createSignedTimesheet(database, {
    jobNumber: 'K-1',
    clientId: (await createClient(database)).id,
  });
  await createTimesheet(database, { jobNumber: 'K-2' });
});

test('shows an empty state for a month without timesheets', async () => {
  await openScreen(dependencies, 'Monatsübersicht', 'Vorheriger Monat');

  expectText(/Im Dezember 2026 wurde nichts erfasst/);
});

test('leads to the timesheets without a valid signature', async () => {
  await openScreen(
    dependencies,
    'Monatsübersicht',
    /1 ohne gültige Unterschrift/,
  );

  expectText('K-2');
  expect(screen.queryByText('K-1')).toBeNull();
});

test('narrows the table to a tapped client', async () => {
  await openScreen(dependencies, 'Monatsübersicht');
  await selectOption('Kunden');

  await pressButtons(/Beispiel GmbH/, 'Tabelle');

  expect(readLastSharedFile(dependencies).match(/K-\d/g)).toEqual(['K-1']);
});

test('asks for a client past 200 timesheets', async () => {
  for (let index = 3; index <= 201; index++) {
    await createTimesheet(dependencies.database, { jobNumber: `K-${index}` });
  }

  await openScreen(
    dependencies,
    'Monatsübersicht',
    'Sammel-PDF',
    'Kunden wählen',
  );

  expect(screen.getByRole('radio', { name: 'Kunden' })).toBeChecked();
});
