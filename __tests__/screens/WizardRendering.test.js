import { screen, within } from '@testing-library/react-native';
import { buildMaterialLine, buildWorkerEntry } from '../../test-utils/builders';
import { createTestDependencies } from '../../test-utils/dependencies';
import { emitEvent, openWizardStep } from '../../test-utils/userActions';

/** Returns the texts and inputs that `runAction` rendered again. */
async function listRenderedElements(runAction) {
  const findElements = () =>
    screen.UNSAFE_root.findAll(
      ({ type }) => type === 'Text' || type === 'TextInput',
    );
  const previousProps = new Set(findElements().map(({ props }) => props));
  await runAction();
  return findElements().filter(({ props }) => !previousProps.has(props));
}

async function listTextsRenderedOutside(cardLabel, inputLabel, text) {
  const card = screen.getByLabelText(cardLabel);
  const renderedElements = await listRenderedElements(() =>
    emitEvent(within(card).getByLabelText(inputLabel), 'changeText', text),
  );
  const cardElements = card.findAll(() => true);
  expect(renderedElements).not.toHaveLength(0);
  return renderedElements
    .filter(element => !cardElements.includes(element))
    .map(({ props }) => props.children ?? props.value);
}

test('a keystroke with 4 workers renders only the edited card and the total', async () => {
  await openWizardStep(await createTestDependencies(), 'workers', {
    workerEntries: Array.from({ length: 4 }, buildWorkerEntry),
  });

  expect(await listTextsRenderedOutside('Mitarbeiter 2', 'Ende', '16')).toEqual(
    ['Gesamt', '32,50 h'],
  );
});

test('a keystroke with 200 material lines renders only the edited card', async () => {
  const materialLines = Array.from({ length: 200 }, (_, index) =>
    buildMaterialLine({ description: `Teil ${index + 1}` }),
  );
  await openWizardStep(await createTestDependencies(), 'materials', {
    materialLines,
  });
  await emitEvent(screen.getByText('Teil 2'), 'press');

  expect(
    await listTextsRenderedOutside('Material 2', 'Bezeichnung', 'Teil 2a'),
  ).toEqual([]);
});
