import { listClients } from '../../src/services/clients';
import { importPhoto } from '../../src/services/images';
import { buildTemplate } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import { createClient } from '../../test-utils/records';
import {
  emitEvent,
  expectText,
  getButton,
  openScreen,
  pressButtons,
} from '../../test-utils/userActions';

const FIELD_POSITION = { x: 10, y: 20, w: 30, h: 3 };

let dependencies;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  const template = buildTemplate({
    backgroundImageUri: await importPhoto(dependencies, 'form'),
    fieldPositions: { workerName: FIELD_POSITION },
  });
  await createClient(dependencies.database, { template });
  await openScreen(
    dependencies,
    'Kunden',
    /Beispiel GmbH/,
    /Formular des Kunden/,
    'Felder platzieren',
  );
  await emitEvent(getButton('Name'), 'accessibilityAction');
});

async function saveTemplate() {
  await pressButtons('Übernehmen', 'Speichern');
  const [client] = await listClients(dependencies.database);
  return client.template;
}

test('nudges the selected field', async () => {
  await pressButtons('Nach rechts');

  expect((await saveTemplate()).fieldPositions.workerName).toEqual({
    ...FIELD_POSITION,
    x: 10.2,
  });
});

test('resizes the selected field with the arrows', async () => {
  await pressButtons('Größe', 'Breiter');

  expect((await saveTemplate()).fieldPositions.workerName).toEqual({
    ...FIELD_POSITION,
    w: 30.2,
  });
});

test('changes the row spacing with the arrows', async () => {
  await pressButtons('Zeilenabstand', 'Zeilenabstand vergrößern');

  expect((await saveTemplate()).workerRowSpacing).toBe(3.05);
});

test('adds a field from the sheet', async () => {
  await pressButtons('Feld hinzufügen', 'Einsatzort');

  expect((await saveTemplate()).fieldPositions).toHaveProperty('location');
});

test('removes the selected field', async () => {
  await pressButtons('Feld entfernen');

  expect((await saveTemplate()).fieldPositions).toEqual({});
});

test('undoes a removal', async () => {
  await pressButtons('Feld entfernen', 'Rückgängig');

  expect((await saveTemplate()).fieldPositions).toEqual({
    workerName: FIELD_POSITION,
  });
});

test('asks before dropping changes', async () => {
  await pressButtons('Nach rechts', 'Zurück');

  expectText('Änderungen verwerfen?');
});
