import {
  createTestAdapters,
  createTestDependencies,
} from '../../test-utils/dependencies';
import { createTimesheet } from '../../test-utils/records';
import {
  expectText,
  getButton,
  openScreen,
  pressButtons,
  renderApp,
} from '../../test-utils/userActions';

test('offers a retry when the database does not open', async () => {
  const adapters = createTestAdapters();
  adapters.openDatabase.mockRejectedValueOnce(
    new Error('unable to open database file'),
  );
  await renderApp(adapters);
  expectText('Daten lassen sich nicht öffnen');

  await pressButtons('Erneut versuchen');

  expectText('Noch keine Stundenzettel');
});

test('asks for an update when the database is from a newer release', async () => {
  const adapters = createTestAdapters();
  await (
    await adapters.openDatabase()
  ).executeScript('PRAGMA user_version = 99');

  await renderApp(adapters);

  expectText('App-Update nötig');
});

test('recovers from a crashing screen with the data intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const dependencies = await createTestDependencies();
  await createTimesheet(dependencies.database);
  function CrashingView() {
    throw new Error('Render failed');
  }

  await openScreen(
    { ...dependencies, HtmlView: CrashingView },
    /K-1001/,
    'PDF ansehen und teilen',
    'Erneut versuchen',
  );

  expect(getButton(/K-1001/)).toBeOnTheScreen();
});
