import { describeChanges } from '../../src/domain/describeChanges';
import {
  buildMaterialLine,
  buildSignature,
  buildTimesheet,
  buildWorkerEntry,
} from '../../test-utils/builders';

const CABLE = buildMaterialLine({ description: 'Kabel' });
const CONDUIT = buildMaterialLine({ description: 'Rohr' });

function describeEdit(signedValues, currentValues, client = null) {
  return describeChanges({
    signature: buildSignature(buildTimesheet(signedValues)),
    timesheet: buildTimesheet(currentValues),
    client,
  });
}

test('shows the old value beside the new one', () => {
  expect(describeEdit({ distanceKm: 12 }, { distanceKm: 13 })).toEqual([
    { label: 'Fahrtstrecke', oldText: '12 km', newText: '13 km' },
  ]);
});

test('names the worker whose time changed', () => {
  expect(
    describeEdit({}, { workerEntries: [buildWorkerEntry({ end: '16:00' })] }),
  ).toEqual([
    { label: 'Jonas Weber: Ende', oldText: '15:30', newText: '16:00' },
  ]);
});

test('lists only the removed row when the rows below it move up', () => {
  expect(
    describeEdit(
      { materialLines: [CABLE, CONDUIT] },
      { materialLines: [CONDUIT] },
    ),
  ).toEqual([{ label: 'Material entfernt', oldText: 'Kabel · 12,5 m' }]);
});

test('lists an added copy of an existing row', () => {
  expect(
    describeEdit({ materialLines: [CABLE] }, { materialLines: [CABLE, CABLE] }),
  ).toEqual([{ label: 'Material hinzugefügt', newText: 'Kabel · 12,5 m' }]);
});

test('reports a changed row order', () => {
  expect(
    describeEdit(
      { materialLines: [CABLE, CONDUIT] },
      { materialLines: [CONDUIT, CABLE] },
    ),
  ).toEqual([{ label: 'Material', newText: 'Reihenfolge geändert' }]);
});

test('shows a changed client by name', () => {
  expect(describeEdit({}, { clientId: 'id' }, { name: 'Adler' })).toEqual([
    { label: 'Kunde', oldText: 'Ohne Kunde', newText: 'Adler' },
  ]);
});
