import { fireEvent, screen } from '@testing-library/react-native';
import { getSettings, updateSettings } from '../../src/services/settings';
import { setFakeTime } from '../../test-utils/clock';
import { createTestDependencies } from '../../test-utils/dependencies';
import {
  createBackupFile,
  createTimesheet,
  toPickedDocument,
} from '../../test-utils/records';
import {
  emitEvent,
  expectText,
  fillInputs,
  getButton,
  getInput,
  openScreen,
  pressButtons,
} from '../../test-utils/userActions';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

test('stores a field when it loses the focus', async () => {
  await openScreen(dependencies, 'Einstellungen');

  await fillInputs({ Firmenname: ' Elektro Weber ', 'Pause (Min.)': '45' });

  expect(await getSettings(database)).toMatchObject({
    companyName: 'Elektro Weber',
    defaultBreak: 45,
  });
});

test('stores the focused field on leaving', async () => {
  await openScreen(dependencies, 'Einstellungen');
  await emitEvent(getInput('Auftragspräfix'), 'changeText', 'K-');

  await pressButtons('Zurück', 'Neuer Stundenzettel');

  expect(getButton('K-0001 übernehmen')).toBeOnTheScreen();
});

test('keeps the text being typed while another field is stored', async () => {
  await openScreen(dependencies, 'Einstellungen');
  fireEvent.changeText(getInput('Firmenname'), 'Weber');
  fireEvent(getInput('Firmenname'), 'blur');

  await emitEvent(getInput('Anschrift'), 'changeText', 'Linden');

  expect(getInput('Anschrift')).toHaveDisplayValue('Linden');
});

test('asks before leaving with an invalid field', async () => {
  await openScreen(dependencies, 'Einstellungen');
  await fillInputs({ 'Pause (Min.)': '999' });

  await pressButtons('Zurück', 'Korrigieren');

  expectText('Höchstens 600 Minuten');
});

test('shows the date of a completed backup', async () => {
  setFakeTime('2027-01-09T12:00');

  await openScreen(
    dependencies,
    'Einstellungen',
    /Sicherung erstellen/,
    'Speichern oder senden',
  );

  expectText('Zuletzt am 09.01.2027');
});

test('asks "Sicherung gespeichert?" on an unknown outcome', async () => {
  dependencies.shareFile.mockResolvedValue('unknown');

  await openScreen(
    dependencies,
    'Einstellungen',
    /Sicherung erstellen/,
    'Speichern oder senden',
  );

  expectText('Sicherung gespeichert?');
});

test('shows the progress of a long backup', async () => {
  dependencies.zipArchive.createArchive = (directory, path, onProgress) =>
    new Promise(() => onProgress(0.5));

  await openScreen(dependencies, 'Einstellungen', /Sicherung erstellen/);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 75 });
});

describe('importing a backup', () => {
  async function importBackupFile() {
    const source = await createTestDependencies();
    await updateSettings(source.database, { companyName: 'Weber' });
    await createTimesheet(source.database);
    dependencies.pickDocument.mockResolvedValue(
      toPickedDocument(dependencies, await createBackupFile(source)),
    );
    await openScreen(
      dependencies,
      'Einstellungen',
      /Sicherung einlesen/,
      'Datei wählen',
      'Einlesen',
    );
  }

  test('names a timesheet whose job number is in use', async () => {
    await createTimesheet(database);

    await importBackupFile();

    expectText('K-1001');
    expectText(/Ein anderer Stundenzettel hat diese Nummer/);
  });

  test('keeps imported settings when the open settings screen is left', async () => {
    await importBackupFile();

    await pressButtons('Fertig', 'Zurück');

    expect((await getSettings(database)).companyName).toBe('Weber');
  });
});

test('shows the text of a licence', async () => {
  await openScreen(
    dependencies,
    'Einstellungen',
    /Über Stundensiegel/,
    /Lizenzen/,
    /^Inter/,
  );

  expectText(/SIL Open Font License/);
});
