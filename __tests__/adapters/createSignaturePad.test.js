import { render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { createSignaturePad } from '../../src/adapters/createSignaturePad';

const STROKES = [[{ x: 1, y: 2 }]];
const POINT_GROUPS_JSON = JSON.stringify([
  { color: 'blue', points: [{ time: 99, x: 1, y: 2 }] },
]);

const canvasMethods = { getData: jest.fn(), fromData: jest.fn() };
const onStrokesChange = jest.fn();

function FakeCanvas({ ref }) {
  useImperativeHandle(ref, () => canvasMethods);
  return null;
}

const SignaturePad = createSignaturePad(FakeCanvas);
const getCanvasProps = () => screen.UNSAFE_getByType(FakeCanvas).props;

function renderLoadedPad(strokes) {
  jest.clearAllMocks();
  render(<SignaturePad strokes={strokes} onStrokesChange={onStrokesChange} />);
  getCanvasProps().onLoadEnd();
}

test('reports the geometry of the strokes without their timing', () => {
  renderLoadedPad([]);

  getCanvasProps().onGetData(POINT_GROUPS_JSON);

  expect(onStrokesChange).toHaveBeenCalledWith(STROKES);
});

test('restores the strokes when the page has loaded', () => {
  renderLoadedPad(STROKES);

  expect(canvasMethods.fromData.mock.lastCall[0]).toMatchObject([
    { points: STROKES[0] },
  ]);
});

test('ignores the echo of restored strokes', () => {
  renderLoadedPad(STROKES);

  getCanvasProps().onGetData(POINT_GROUPS_JSON);

  expect(onStrokesChange).not.toHaveBeenCalled();
});

test('clears the page when the strokes are emptied', () => {
  renderLoadedPad(STROKES);

  screen.rerender(<SignaturePad strokes={[]} />);

  expect(canvasMethods.fromData).toHaveBeenLastCalledWith([]);
});
