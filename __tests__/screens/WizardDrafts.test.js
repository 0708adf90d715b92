import { getTimesheet } from '../../src/services/timesheets';
import { createTestDependencies } from '../../test-utils/dependencies';
import { injectWriteFault } from '../../test-utils/faults';
import {
  createSignedTimesheet,
  createTimesheet,
  getStatus,
  listTimesheets,
} from '../../test-utils/records';
import {
  expectText,
  fillInputs,
  getButton,
  getInput,
  moveAppToBackground,
  openScreen,
  openWizardStep,
  pressBackButton,
  pressButtons,
} from '../../test-utils/userActions';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

async function startTimesheet(textsByLabel) {
  await openScreen(dependencies, 'Neuer Stundenzettel');
  await fillInputs(textsByLabel);
}

describe('a new draft', () => {
  test('is saved on a step change', async () => {
    await startTimesheet({ Auftragsnummer: ' K-7 ', Einsatzort: 'Halle' });

    await pressButtons('Weiter');

    expect(await listTimesheets(database)).toMatchObject([
      { jobNumber: 'K-7', location: 'Halle' },
    ]);
  });

  test('is saved incomplete on closing', async () => {
    await startTimesheet({ Auftragsnummer: 'K-7' });

    await pressButtons('Schließen');

    expect(getButton(/K-7/)).toBeOnTheScreen();
  });

  test('is saved when the app goes to the background', async () => {
    await startTimesheet({ Auftragsnummer: 'K-7' });

    await moveAppToBackground();

    expect(await listTimesheets(database)).toMatchObject([
      { jobNumber: 'K-7' },
    ]);
  });

  test('is discarded without a question while empty', async () => {
    await openScreen(dependencies, 'Neuer Stundenzettel', 'Schließen');

    expectText('Noch keine Stundenzettel');
  });

  test('is discarded after a question when it has input but no job number', async () => {
    await startTimesheet({ Einsatzort: 'Halle' });

    await pressButtons('Schließen', 'Verwerfen');

    expectText('Noch keine Stundenzettel');
  });

  test('offers to correct a duplicate job number on closing', async () => {
    await createTimesheet(database);
    await startTimesheet({ Auftragsnummer: 'k-1001' });

    await pressButtons('Schließen', 'Korrigieren');

    expectText('Auftragsnummer bereits vorhanden');
  });

  test('keeps its input and shows "Speicher voll" on a full disk', async () => {
    await startTimesheet({ Auftragsnummer: 'K-7', Einsatzort: 'Halle' });
    await injectWriteFault(dependencies);

    await pressButtons('Weiter');

    expectText('Speicher voll');
    expect(getInput('Einsatzort')).toHaveDisplayValue('Halle');
  });

  test('can be discarded when saving on closing fails', async () => {
    await startTimesheet({ Auftragsnummer: 'K-7' });
    await injectWriteFault(dependencies);

    await pressButtons('Schließen', 'Änderungen verwerfen');

    expectText('Noch keine Stundenzettel');
  });
});

describe('a stored draft', () => {
  test('reopens at its last step', async () => {
    await openWizardStep(dependencies, 'job');

    await pressButtons('Weiter', 'Weiter', 'Schließen', 'Bearbeiten');

    expectText('Schritt 3 von 5');
  });

  test('keeps the stored value of a discarded input that does not parse', async () => {
    await openWizardStep(dependencies, 'workers');
    await fillInputs({ Name: 'Lena Vogt', Ende: '7:60' });

    await pressButtons('Schließen', 'Eingabe verwerfen');

    expect(await listTimesheets(database)).toMatchObject([
      { workerEntries: [{ name: 'Lena Vogt', end: '15:30' }] },
    ]);
  });

  test('opens the step of an input that the user wants to correct', async () => {
    await openWizardStep(dependencies, 'workers');
    await fillInputs({ Ende: '7:60' });

    await pressButtons('Zurück', 'Schließen', 'Korrigieren');

    expect(getInput('Ende')).toHaveDisplayValue('7:60');
  });

  test('keeps its other edits when a duplicate job number is discarded', async () => {
    await createTimesheet(database, { jobNumber: 'K-2' });
    await openWizardStep(dependencies, 'job');
    await fillInputs({ Auftragsnummer: 'K-2', Einsatzort: 'Lager' });

    await pressButtons('Schließen', 'Änderung verwerfen');

    expect(await listTimesheets(database)).toContainEqual(
      expect.objectContaining({ jobNumber: 'K-1001', location: 'Lager' }),
    );
  });
});

describe('an edit of a signed timesheet', () => {
  let timesheet;

  beforeEach(async () => {
    timesheet = await createSignedTimesheet(database);
    await openScreen(dependencies, /K-1001/, 'Bearbeiten');
    await fillInputs({ Einsatzort: 'Lager' });
  });

  test('invalidates the signature after "Speichern"', async () => {
    await pressButtons('Weiter', 'Speichern');

    expect(await getStatus(database, timesheet.id)).toBe('invalidated');
  });

  test('is undone by "Änderung verwerfen"', async () => {
    await pressButtons('Weiter', 'Änderung verwerfen', 'Zurück');

    expect(getInput('Einsatzort')).toHaveDisplayValue(timesheet.location);
    expect(await getStatus(database, timesheet.id)).toBe('signed');
  });

  test('stays in the form when the back button closes the question', async () => {
    await pressButtons('Schließen');

    await pressBackButton(dependencies);

    expect(getInput('Einsatzort')).toHaveDisplayValue('Lager');
  });

  test('is not saved when the app goes to the background', async () => {
    await moveAppToBackground();

    expect(await getTimesheet(database, timesheet.id)).toEqual(timesheet);
  });
});

test('does not store a follow-up whose proposed job number is too long', async () => {
  await createTimesheet(database, { jobNumber: 'K'.repeat(40) });

  await openScreen(
    dependencies,
    /KKK/,
    'Weitere Aktionen',
    'Folgetag anlegen',
    'Schließen',
  );

  expect(getButton('Unterschreiben')).toBeOnTheScreen();
  expect(await listTimesheets(database)).toHaveLength(1);
});
