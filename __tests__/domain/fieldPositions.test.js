import {
  addField,
  changeRowSpacing,
  listRowPositions,
  moveField,
  resizeField,
} from '../../src/domain/fieldPositions';
import { buildTemplate } from '../../test-utils/builders';

const FIELD_POSITION = { x: 10, y: 20, w: 30, h: 4 };
const TEMPLATE = buildTemplate({
  fieldPositions: { location: FIELD_POSITION, workerName: FIELD_POSITION },
  workerRowSpacing: 5,
});

test('repeats a worker field in four rows at the row spacing', () => {
  const rows = listRowPositions(TEMPLATE).filter(
    ({ fieldKey }) => fieldKey === 'workerName',
  );

  expect(rows.map(({ y }) => y)).toEqual([20, 25, 30, 35]);
});

test('stops a moved field at the edge of the form', () => {
  expect(
    moveField(TEMPLATE, 'location', { x: 500, y: -500 }).fieldPositions
      .location,
  ).toEqual({ x: 70, y: 0, w: 30, h: 4 });
});

test('keeps the fourth row of a moved worker field on the form', () => {
  expect(
    moveField(TEMPLATE, 'workerName', { x: 0, y: 500 }).fieldPositions
      .workerName.y,
  ).toBe(81);
});

test('keeps a minimum size when resizing', () => {
  expect(
    resizeField(TEMPLATE, 'location', { x: -99, y: -99 }).fieldPositions
      .location,
  ).toMatchObject({ w: 1.5, h: 1.2 });
});

test('limits the row spacing to the height of the form', () => {
  expect(changeRowSpacing(TEMPLATE, 99).workerRowSpacing).toBe(25.33);
});

test('adds a further worker field to the existing row', () => {
  expect(
    addField(TEMPLATE, 'workerStart', { x: 50, y: 50 }).fieldPositions
      .workerStart,
  ).toMatchObject({ x: 40, y: 20, h: 4 });
});
