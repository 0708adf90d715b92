import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { App } from '../src/App';
import { saveWizardStep } from '../src/services/uiState';
import { buildStrokes } from './builders';
import { setFakeTime } from './clock';
import { createTimesheet } from './records';

// Every stand-in resolves through microtasks, and queries notify through zero timeouts.
const TIMER_ROUND_COUNT = 4;

const measuredViews = new WeakSet();

/** The test renderer has no layout, and the bottom sheet neither opens nor closes without one. */
function emitLayoutEvents() {
  const layout = { x: 0, y: 0, width: 390, height: 844 };
  const views = screen.UNSAFE_root.findAll(
    node =>
      ['View', 'RCTScrollView'].includes(node.type) && !measuredViews.has(node),
  );
  for (const view of views) {
    measuredViews.add(view);
    view.props.onLayout?.({ nativeEvent: { layout } });
    view.props.onContentSizeChange?.(layout.width, layout.height);
  }
}

async function waitForUpdates() {
  for (let round = 0; round < TIMER_ROUND_COUNT; round++) {
    await act(async () => {
      emitLayoutEvents();
      await jest.advanceTimersByTimeAsync(250);
    });
  }
}

/** Renders the whole app. Timers are faked, so transitions take no real time. */
export async function renderApp(adapters) {
  setFakeTime(Date.now());
  render(<App adapters={adapters} />);
  await waitForUpdates();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getInput(label) {
  return screen.getAllByLabelText(label).at(-1);
}

export async function emitEvent(element, eventName, ...parameters) {
  fireEvent(element, eventName, ...parameters);
  await waitForUpdates();
}

export async function pressButtons(...names) {
  for (const name of names) {
    await emitEvent(getButton(name), 'press');
  }
}

export function selectOption(name) {
  return emitEvent(screen.getByRole('radio', { name }), 'press');
}

export async function fillInputs(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getInput(label), text);
    await emitEvent(getInput(label), 'blur');
  }
}

export async function pickDate(isoDate) {
  await pressButtons('Abrechnungsdatum');
  await emitEvent(screen.UNSAFE_getByType('DatePicker'), 'select', isoDate);
}

export function drawSignature(pointCount) {
  return emitEvent(
    screen.UNSAFE_getByType('SignaturePad'),
    'strokesChange',
    buildStrokes(pointCount),
  );
}

export async function pressBackButton({ subscribeToBackButton }) {
  act(() => void subscribeToBackButton.mock.lastCall[0]());
  await waitForUpdates();
}

export async function moveAppToBackground() {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    (call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener('background')));
  await waitForUpdates();
}

export function getPreviewHtml() {
  return screen.UNSAFE_getByType('HtmlView').props.html;
}

/** Renders the app and presses the buttons that lead to a screen. */
export async function openScreen(adapters, ...buttonNames) {
  await renderApp(adapters);
  await pressButtons(...buttonNames);
}

/** Stores the draft "K-1001" with `overrides` and opens the wizard at `step`. */
export async function openWizardStep(dependencies, step, overrides) {
  const { id } = await createTimesheet(dependencies.database, overrides);
  saveWizardStep(dependencies.keyValueStore, id, step);
  await openScreen(dependencies, /K-1001/, 'Bearbeiten');
}

export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}
