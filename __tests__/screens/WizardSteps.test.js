import { screen } from '@testing-library/react-native';
import { listClients } from '../../src/services/clients';
import { updateSettings } from '../../src/services/settings';
import { buildMaterialLine, buildWorkerEntry } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import {
  createClient,
  createTimesheet,
  listTimesheets,
} from '../../test-utils/records';
import {
  emitEvent,
  expectText,
  fillInputs,
  getButton,
  getInput,
  openScreen,
  openWizardStep,
  pickDate,
  pressButtons,
} from '../../test-utils/userActions';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

describe('job step', () => {
  test('shows the missing fields and stays', async () => {
    await openScreen(dependencies, 'Neuer Stundenzettel', 'Weiter');

    expectText('Auftragsnummer fehlt');
    expectText('Einsatzort fehlt');
  });

  test('creates and selects a client through "Neu"', async () => {
    await openScreen(dependencies, 'Neuer Stundenzettel', 'Kunde', 'Neu');
    await fillInputs({ 'Name des Kunden': 'Adler' });

    await pressButtons('Kunde anlegen');

    expect(getButton('Kunde')).toHaveAccessibilityValue({ text: 'Adler' });
  });

  test('reuses an existing client of the same name', async () => {
    await createClient(database, { name: 'Adler' });
    await openScreen(dependencies, 'Neuer Stundenzettel', 'Kunde', 'Neu');
    await fillInputs({ 'Name des Kunden': 'adler' });

    await pressButtons('Kunde anlegen');

    expect(await listClients(database)).toHaveLength(1);
  });

  test('preselects and names a public holiday', async () => {
    await updateSettings(database, { holidayState: 'BY' });
    await openWizardStep(dependencies, 'job');

    await pickDate('2027-01-06');

    expect(screen.getByRole('radio', { name: 'Feiertag' })).toBeChecked();
    expectText('Heilige Drei Könige');
  });
});

describe('workers step', () => {
  beforeEach(() => openWizardStep(dependencies, 'workers'));

  test('normalizes a time when its field loses the focus', async () => {
    await fillInputs({ Beginn: '730' });

    expect(getInput('Beginn')).toHaveDisplayValue('07:30');
  });

  test('shows "+1 Tag" for an overnight shift', async () => {
    await fillInputs({ Beginn: '22', Ende: '2' });

    expectText('Ende 02:00 +1 Tag');
  });

  test('rejects a break that uses up the shift', async () => {
    await fillInputs({ Ende: '0730' });

    expectText('Ungültige Arbeitszeit');
  });

  test('clears that error when a shorter break is tapped', async () => {
    await fillInputs({ Ende: '0730' });

    await pressButtons('0 Min. Pause');

    expect(screen.queryByText('Ungültige Arbeitszeit')).toBeNull();
  });

  test('shows a hint without blocking the next step', async () => {
    await fillInputs({ Ende: '0630' });
    expectText(/Mehr als 10 Stunden/);

    await pressButtons('Weiter');

    expectText('Schritt 3 von 5');
  });

  test('shows a hint for a short time while its field still has the focus', async () => {
    await emitEvent(getInput('Ende'), 'changeText', '630');

    expectText(/Mehr als 10 Stunden/);
  });

  test("starts a new card with the previous card's times", async () => {
    await pressButtons('Mitarbeiter hinzufügen');

    expectText('16,00 h');
  });

  test('gives haptic feedback for the fourth worker only', async () => {
    await pressButtons(...Array(3).fill('Mitarbeiter hinzufügen'));

    expect(dependencies.haptics.triggerLightImpact).toHaveBeenCalledTimes(1);
  });

  test('keeps the second worker when the first is removed', async () => {
    await pressButtons('Mitarbeiter hinzufügen');
    await fillInputs({ Name: 'Lena Vogt', Ende: '12' });

    await pressButtons('Mitarbeiter 1 entfernen');

    expect(getInput('Name')).toHaveDisplayValue('Lena Vogt');
    expect(screen.getAllByText('4,50 h')).toHaveLength(2);
  });

  test('stores the values behind "Weitere Angaben"', async () => {
    await pressButtons('Weitere Angaben', 'Geselle');
    await fillInputs({ 'Fahrzeit (Min.)': '40' });

    await pressButtons('Weiter');

    expect(await listTimesheets(database)).toMatchObject([
      {
        totalMinutes: 480,
        workerEntries: [{ qualification: 'Geselle', travelMinutes: 40 }],
      },
    ]);
  });
});

test('keeps a pasted description over the limit and names the limit', async () => {
  await openWizardStep(dependencies, 'description');
  await fillInputs({ 'Ausgeführte Arbeiten': 'x'.repeat(5001) });

  await pressButtons('Weiter');

  expectText('Höchstens 5.000 Zeichen (1 zu viel)');
  expect(getInput('Ausgeführte Arbeiten').props.value).toHaveLength(5001);
});

describe('materials step', () => {
  test('stores a line with a tapped unit', async () => {
    await openWizardStep(dependencies, 'materials');
    await pressButtons('Material hinzufügen', 'm²');
    await fillInputs({ Bezeichnung: 'Fliesen', Menge: '2.5' });

    await pressButtons('Weiter');

    expectText('2,5 m²');
  });

  test('reopens a closed line that has an error', async () => {
    await openWizardStep(dependencies, 'materials');
    await pressButtons('Material hinzufügen');
    await fillInputs({ Bezeichnung: 'Fliesen', Menge: '1.250' });

    await pressButtons('Material hinzufügen', 'Weiter');

    expectText(/1250 oder 1,25/);
  });

  test('removes the opened line', async () => {
    await openWizardStep(dependencies, 'materials', {
      materialLines: ['Kabel', 'Rohr'].map(description =>
        buildMaterialLine({ description }),
      ),
    });

    await pressButtons(/Kabel/, 'Material 1 entfernen', 'Weiter');

    expect(await listTimesheets(database)).toMatchObject([
      { materialLines: [{ description: 'Rohr' }] },
    ]);
  });

  test('disables adding at 200 lines', async () => {
    await openWizardStep(dependencies, 'materials', {
      materialLines: Array.from({ length: 200 }, buildMaterialLine),
    });

    expect(screen.getByLabelText('Material hinzufügen')).toBeDisabled();
  });
});

describe('suggestions', () => {
  beforeEach(async () => {
    await createTimesheet(database, {
      jobNumber: 'A',
      location: 'Lager Süd',
      distanceKm: 42,
    });
    await createTimesheet(database, { jobNumber: 'B', location: 'Kühlhaus' });
    await openWizardStep(dependencies, 'job', { location: '' });
  });

  test('narrow as the user types, and fill nothing unasked', async () => {
    await fillInputs({ Einsatzort: 'kuehl' });

    expect(getButton('Kühlhaus')).toBeOnTheScreen();
    expect(screen.queryByText(/Lager Süd/)).toBeNull();
    expect(getInput('Einsatzort')).toHaveDisplayValue('kuehl');
  });

  test('fill a location together with its distance', async () => {
    await pressButtons('Lager Süd · 42 km', 'Schließen');

    expectText('Lager Süd');
    expectText('42 km');
  });
});

test("drops the previous worker's qualification when another name is tapped", async () => {
  await createTimesheet(database, {
    jobNumber: 'A',
    workerEntries: [buildWorkerEntry({ name: 'Lena Vogt' })],
  });
  await openWizardStep(dependencies, 'workers', {
    workerEntries: [buildWorkerEntry({ name: '', qualification: 'Meister' })],
  });

  await pressButtons('Lena Vogt', 'Schließen');

  expect(screen.queryByText(/Meister/)).toBeNull();
});
