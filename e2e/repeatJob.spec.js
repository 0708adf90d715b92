import { expect, test } from './support/fixtures';

const LOCATION = 'Werkstraße 14, Augsburg';
const MATERIALS = [
  { description: 'Mantelleitung NYM-J', quantity: '25', unit: 'm' },
  { description: 'Steckdose', quantity: '6', unit: 'Stk.' },
];

/** Counts the taps and keystrokes that reach the page between the list and the share sheet. */
async function countInput(app, enterTimesheet, enterSignerName) {
  await app.open();
  const counts = await app.page.evaluateHandle(() => {
    const eventCounts = { taps: 0, keystrokes: 0 };
    addEventListener('pointerdown', () => eventCounts.taps++, true);
    addEventListener(
      'beforeinput',
      ({ data }) => (eventCounts.keystrokes += data?.length ?? 0),
      true,
    );
    return eventCounts;
  });
  await enterTimesheet(app);
  await app.finishWizard();
  await app.tapButtons('Unterschreiben');
  await app.drawSignature();
  await enterSignerName();
  await app.tapButtons('Bestätigen', 'PDF ansehen und teilen', 'Teilen');
  await app.getButton('PDF speichern').waitFor();
  const { taps, keystrokes } = await counts.jsonValue();
  return { taps, keystrokes, total: taps + keystrokes };
}

/** Types each text, after a tap where its field does not have the focus yet. */
async function typeTexts(app, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    if (
      !(await app
        .getField(label)
        .evaluate(input => input === document.activeElement))
    ) {
      await app.getField(label).tap();
    }
    await app.waitUntilStable();
    await app.page.keyboard.type(text);
    await app.waitUntilStable();
  }
}

async function enterFirstJob(app) {
  await app.tapButtons('Neuer Stundenzettel', 'Kunde');
  await app.selectOption('Beispiel GmbH');
  await typeTexts(app, { Auftragsnummer: 'K-1042', Einsatzort: LOCATION });
  await app.advanceToStep(2);
  await typeTexts(app, { Name: 'Jonas Weber', Beginn: '0700', Ende: '1530' });
  await app.tapButtons('Mitarbeiter hinzufügen');
  await typeTexts(app, { Name: 'Emre Yılmaz' });
  await app.advanceToStep(4);
  await typeTexts(app, { 'Fahrtstrecke (km)': '12' });
  for (const { description, quantity, unit } of MATERIALS) {
    await app.tapButtons('Material hinzufügen');
    await typeTexts(app, {
      Bezeichnung: description,
      Menge: quantity,
      Einheit: unit,
    });
  }
}

async function enterRepeatJob(app) {
  await app.tapButtons('Neuer Stundenzettel', 'K-1043 übernehmen', 'Kunde');
  await app.selectOption('Beispiel GmbH');
  await app.tapButtons(`${LOCATION} · 12 km`, 'Weiter', /^Wie zuletzt/);
  await app.advanceToStep(4);
  for (const { description, quantity } of MATERIALS) {
    await app.tapButtons(description);
    await typeTexts(app, { Menge: quantity });
  }
  await app.advanceToStep(5);
  for (const text of ['16,00 h', '12 km', '25 m', '6 Stk.']) {
    await expect(app.getText(text)).toBeVisible();
  }
}

function enterFollowUp(app) {
  return app.tapButtons(/K-1043/, 'Weitere Aktionen', 'Folgetag anlegen');
}

test('a repeat job takes a fifth of the input, and a follow-up at most 14 taps', async ({
  app,
}) => {
  await app.open({ clients: [{ name: 'Beispiel GmbH' }] });
  const tapSignerName = () => app.tapButtons('Maria Berger');

  const firstJob = await countInput(app, enterFirstJob, () =>
    typeTexts(app, { 'Name in Druckbuchstaben': 'Maria Berger' }),
  );
  const repeatJob = await countInput(app, enterRepeatJob, tapSignerName);
  const followUp = await countInput(app, enterFollowUp, tapSignerName);

  console.table({ firstJob, repeatJob, followUp });
  expect(repeatJob.total).toBeLessThanOrEqual(firstJob.total / 5);
  expect(followUp.taps).toBeLessThanOrEqual(14);
  expect(followUp.keystrokes).toBe(0);
});
