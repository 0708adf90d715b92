import { screen } from '@testing-library/react-native';
import { listClients } from '../../src/services/clients';
import { buildTemplate } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import {
  createClient,
  createSignedTimesheet,
  createTimesheet,
} from '../../test-utils/records';
import { listStoredFiles } from '../../test-utils/storedState';
import {
  expectText,
  fillInputs,
  getPreviewHtml,
  openScreen,
  pressButtons,
} from '../../test-utils/userActions';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

function openNewClient(...buttonNames) {
  return openScreen(dependencies, 'Kunden', 'Neuer Kunde', ...buttonNames);
}

test('narrows the list by a search', async () => {
  await createClient(database, { name: 'Özdemir' });
  await createClient(database, { name: 'Zander' });
  await openScreen(dependencies, 'Kunden');

  await fillInputs({ Suchen: 'oez' });

  expectText('Özdemir');
  expect(screen.queryByText('Zander')).toBeNull();
});

test('saves no template while its settings are standard', async () => {
  await openNewClient();
  await fillInputs({ Name: 'Adler' });

  await pressButtons('Speichern');

  expectText('Standardvorlage');
});

test('marks a client with changed template settings', async () => {
  await openNewClient();
  await fillInputs({ Name: 'Adler', Überschrift: 'Regiebericht' });

  await pressButtons('Speichern');

  expectText('Eigene Vorlage');
});

test('previews unsaved values', async () => {
  await openNewClient();
  await fillInputs({ Fußzeile: 'Zahlbar sofort' });

  await pressButtons('Vorschau');

  expect(getPreviewHtml()).toContain('Zahlbar sofort');
});

test('leaves no image behind when the edit is discarded', async () => {
  await openNewClient(/Logo/);
  expect(listStoredFiles(dependencies)).toHaveLength(1);

  await pressButtons('Zurück', 'Verwerfen');

  expect(listStoredFiles(dependencies)).toEqual([]);
});

test('keeps only the saved logo after replacing one', async () => {
  await openNewClient(/Logo/, /Logo/, 'Anderes Logo wählen');
  await fillInputs({ Name: 'Adler' });

  await pressButtons('Speichern');

  const [client] = await listClients(database);
  expect(listStoredFiles(dependencies)).toEqual([
    client.template.headerLogoUri,
  ]);
});

test('says so when the logo file is missing', async () => {
  await createClient(database, {
    template: buildTemplate({ headerLogoUri: 'images/missing_1x1.png' }),
  });

  await openScreen(dependencies, 'Kunden', /Beispiel GmbH/);

  expectText('Bilddatei fehlt – bitte neu wählen');
});

describe('deleting a client with timesheets', () => {
  beforeEach(async () => {
    const { id: clientId } = await createClient(database);
    await createSignedTimesheet(database, { clientId });
    await createTimesheet(database, { clientId, jobNumber: 'K-2' });
    await openScreen(
      dependencies,
      'Kunden',
      /Beispiel GmbH/,
      'Weitere Aktionen',
      'Löschen',
    );
  });

  test('says how many signatures become invalid', () => {
    expectText(/2 Stundenzettel gehören.*1 Unterschrift wird dadurch ungültig/);
  });

  test('succeeds with the detach option', async () => {
    await pressButtons('Aufheben und löschen');

    expectText('Noch keine Kunden');
  });
});
