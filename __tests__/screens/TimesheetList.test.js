import { screen } from '@testing-library/react-native';
import { saveStatusFilter } from '../../src/services/uiState';
import { setFakeTime } from '../../test-utils/clock';
import { createTestDependencies } from '../../test-utils/dependencies';
import {
  createSignedTimesheet,
  createTimesheet,
} from '../../test-utils/records';
import {
  fillInputs,
  getButton,
  pressBackButton,
  pressButtons,
  renderApp,
  selectOption,
} from '../../test-utils/userActions';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

test('shows the empty state on a first start', async () => {
  await renderApp(dependencies);

  expect(screen.getByText('Noch keine Stundenzettel')).toBeOnTheScreen();
});

test('heads each month with the sum of its hours', async () => {
  await createTimesheet(database, {
    jobNumber: 'K-1',
    billingDate: '2026-12-01',
  });
  await createTimesheet(database, {
    jobNumber: 'K-2',
    billingDate: '2026-12-31',
  });

  await renderApp(dependencies);

  expect(
    screen.getByRole('heading', { name: 'Dezember 2026' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('16,00 h')).toBeOnTheScreen();
});

test('offers to show all timesheets when the search has no match', async () => {
  await createTimesheet(database);
  await renderApp(dependencies);
  await fillInputs({ Suchen: 'Zeppelin' });

  await pressButtons('Alle anzeigen');

  expect(screen.getByText('K-1001')).toBeOnTheScreen();
});

test('keeps the status filter across a restart', async () => {
  await createTimesheet(database, { jobNumber: 'K-1' });
  await createSignedTimesheet(database, { jobNumber: 'K-2' });
  await renderApp(dependencies);
  await pressButtons('Filter');
  await selectOption('Unterschrieben');

  screen.unmount();
  await renderApp(dependencies);

  expect(screen.getByText('K-2')).toBeOnTheScreen();
  expect(screen.queryByText('K-1')).toBeNull();
});

test('closes the filter sheet on the back button', async () => {
  await createTimesheet(database);
  await renderApp(dependencies);
  await pressButtons('Filter');

  await pressBackButton(dependencies);

  expect(screen.queryByText('Nach Status filtern')).toBeNull();
});

test('hides the backup reminder after "Später"', async () => {
  setFakeTime('2027-01-08');
  await createSignedTimesheet(database);
  setFakeTime('2027-03-01');
  await renderApp(dependencies);

  await pressButtons('Später');

  expect(screen.queryByText('Zeit für eine Sicherung')).toBeNull();
});

test('offers a new timesheet when the status filter has no match', async () => {
  await createSignedTimesheet(database);
  saveStatusFilter(dependencies.keyValueStore, 'draft');

  await renderApp(dependencies);

  expect(getButton('Neuer Stundenzettel')).toBeOnTheScreen();
});
