import { createMaterialLine } from '../../src/domain/timesheet';
import {
  findFirstInvalidField,
  parseDraft,
  toFormValues,
  toMaterialValues,
  WIZARD_STEPS,
} from '../../src/domain/timesheetForm';
import { buildMaterialLine, buildTimesheet } from '../../test-utils/builders';

function parseEdit(storedValues, editedValues) {
  const storedTimesheet = buildTimesheet(storedValues);
  return parseDraft(
    { ...toFormValues(storedTimesheet), ...editedValues },
    storedTimesheet,
  );
}

test('keeps the stored value of a field that does not parse', () => {
  const { draft } = parseEdit(
    { distanceKm: 12 },
    { distanceKm: 'weit', location: 'Lager' },
  );

  expect(draft).toMatchObject({ distanceKm: 12, location: 'Lager' });
});

test('accepts an empty location in a draft', () => {
  expect(parseEdit({}, { location: '' }).fieldErrors).toEqual([]);
});

test('drops a material line that is entirely blank', () => {
  const { draft } = parseEdit(
    {},
    { materialLines: [toMaterialValues(createMaterialLine())] },
  );

  expect(draft.materialLines).toEqual([]);
});

test('requires a description for a material line with a quantity', () => {
  const formValues = toFormValues(
    buildTimesheet({ materialLines: [buildMaterialLine({ description: '' })] }),
  );

  expect(findFirstInvalidField(formValues, WIZARD_STEPS)).toEqual({
    step: 'materials',
    name: 'materialLines.0.description',
  });
});
