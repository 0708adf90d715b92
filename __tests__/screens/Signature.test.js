import { fireEvent } from '@testing-library/react-native';
import { buildMaterialLine } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import { injectWriteFault } from '../../test-utils/faults';
import {
  createInvalidatedTimesheet,
  createTimesheet,
} from '../../test-utils/records';
import { readStoredState } from '../../test-utils/storedState';
import {
  drawSignature,
  expectText,
  fillInputs,
  getButton,
  openScreen,
  pressButtons,
} from '../../test-utils/userActions';

const NAME_LABEL = 'Name in Druckbuchstaben';

let dependencies;
let database;

beforeEach(async () => {
  dependencies = await createTestDependencies();
  database = dependencies.database;
});

describe('for a draft', () => {
  beforeEach(async () => {
    await createTimesheet(database, {
      workDescription: 'Wartung',
      materialLines: [buildMaterialLine()],
    });
    await openScreen(dependencies, /K-1001/, 'Unterschreiben');
  });

  async function enterSignature() {
    await drawSignature();
    await fillInputs({ [NAME_LABEL]: 'Maria Berger' });
  }

  test.each([
    [' ', 10],
    ['Maria Berger', 9],
  ])(
    'disables "Bestätigen" with the name %j and %d points',
    async (name, pointCount) => {
      await drawSignature(pointCount);
      await fillInputs({ [NAME_LABEL]: name });

      expect(getButton('Bestätigen')).toBeDisabled();
    },
  );

  test('disables "Bestätigen" again after "Löschen"', async () => {
    await enterSignature();

    await pressButtons('Löschen');

    expect(getButton('Bestätigen')).toBeDisabled();
  });

  test('signs once on a double tap', async () => {
    await enterSignature();

    fireEvent.press(getButton('Bestätigen'));
    await pressButtons('Bestätigen');

    expect((await readStoredState(dependencies)).signatures).toHaveLength(1);
  });

  test('stores the remark with the signature', async () => {
    await enterSignature();
    await pressButtons('Anmerkung des Kunden');
    await fillInputs({ 'Anmerkung des Kunden': 'Unter Vorbehalt' });

    await pressButtons('Fertig', 'Bestätigen');

    expectText('Anmerkung des Kunden: Unter Vorbehalt');
  });

  test('keeps the signature for a retry on a full disk', async () => {
    await enterSignature();
    await injectWriteFault(dependencies);

    await pressButtons('Bestätigen', 'Bestätigen');

    expectText('Unterschrieben');
  });

  test('asks before dropping a drawn signature', async () => {
    await drawSignature();

    await pressButtons('Schließen');

    expectText('Unterschrift verwerfen?');
  });

  test('shows description and materials under "Alle Angaben"', async () => {
    await pressButtons('Alle Angaben');

    expectText('Wartung');
    expectText('Mantelleitung NYM-J');
  });

  test('locks to landscape', () => {
    expect(dependencies.orientation.lockLandscape).toHaveBeenCalled();
  });

  test('restores the orientation on leaving', async () => {
    dependencies.orientation.restoreDefault.mockClear();

    await pressButtons('Schließen');

    expect(dependencies.orientation.restoreDefault).toHaveBeenCalled();
  });
});

test('shows the changes when signing again', async () => {
  await createInvalidatedTimesheet(database);

  await openScreen(dependencies, /K-1001/, 'Erneut unterschreiben');

  expectText('Geändert seit der letzten Unterschrift');
  expectText('12 km → 13 km');
});
