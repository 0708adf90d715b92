import { test } from '../support/fixtures';

async function rotateDevice(page) {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: height, height: width });
}

test('captures a first timesheet', async ({ app, captureScreen }) => {
  await app.open();
  await captureScreen('list-empty');
  await app.tapButtons('Neuer Stundenzettel', 'Weiter');
  await captureScreen('wizard-job-errors');
  await app.tapButtons('Kunde', 'Neu', 'Kunde anlegen');
  await captureScreen('wizard-new-client');
  await app.tapButtons('Schließen', 'Abrechnungsdatum');
  await captureScreen('wizard-calendar');
  await app.tapButtons('Fertig');
  await app.fillFields({ Einsatzort: 'Lager Süd' });
  await app.tapButtons('Schließen');
  await captureScreen('wizard-discard-dialog');
  await app.tapButtons('Weiter bearbeiten');
  await app.fillFields({ Auftragsnummer: 'K-1001' });
  await app.advanceToStep(2);
  await app.fillFields({ Name: 'Jonas Weber', Beginn: '0700', Ende: '0715' });
  await captureScreen('wizard-workers-error');
  await app.tapButtons('Schließen', /K-1001/);
  await captureScreen('detail-incomplete');
  await app.tapButtons('Weitere Aktionen', 'Verlauf');
  await captureScreen('history-empty');
  await app.tapButtons('Zurück', 'Ergänzen');
  await app.fillFields({ Ende: '0630' });
  await app.setSwitch('fillDisk', true);
  await app.tapButtons('Weiter');
  await captureScreen('wizard-hints-storage-full');
});

test('captures the list and a repeat job', async ({
  app,
  hasLongestContent,
  captureScreen,
  screenRecords,
}) => {
  await app.open(screenRecords);
  await captureScreen('list-backup-reminder');
  await app.tapButtons('Später');
  await captureScreen('list');
  await app.tapButtons('Filter');
  await captureScreen('list-filter-sheet');
  await app.selectOption('Unterschrift ungültig');
  await captureScreen('list-filtered');
  await app.getByRole('searchbox', 'Suchen').fill('Zeppelin');
  await captureScreen('list-no-match');
  await app.tapButtons('Alle anzeigen', 'Neuer Stundenzettel', 'Kunde');
  await captureScreen('wizard-client-sheet');
  await app.selectOption(/^Beispiel GmbH/);
  await captureScreen('wizard-job');
  await app.tapButtons(/übernehmen$/, / km$/);
  await app.advanceToStep(2);
  await captureScreen('wizard-workers-suggestions');
  await app.tapButtons(/^Wie zuletzt/);
  await captureScreen('wizard-workers');
  if (!hasLongestContent) {
    await app.getButton('Weitere Angaben').first().tap();
  }
  await app.getButton('Helfer').first().scrollIntoViewIfNeeded();
  await captureScreen('wizard-workers-optional-fields');
  await app.finishWizard();
  await captureScreen('detail-draft');
});

test('captures a signed timesheet', async ({
  app,
  captureScreen,
  screenRecords,
}) => {
  await app.open(screenRecords);
  await app.tapButtons(/K-1091/);
  await captureScreen('detail-signed');
  await app.tapButtons('Weitere Aktionen');
  await captureScreen('detail-action-sheet');
  await app.tapButtons('Löschen');
  await captureScreen('detail-delete-dialog');
  await app.tapButtons('Abbrechen', 'PDF ansehen und teilen', 'Vergrößern');
  await captureScreen('pdf-preview-zoomed');
  await app.tapButtons('Verkleinern');
  await captureScreen('pdf-preview');
  await app.setSwitch('failPdf', true);
  await app.tapButtons('Teilen');
  await captureScreen('pdf-preview-failure');
  await app.setSwitch('failPdf', false);
  await app.setSwitch('shareAsAndroid', true);
  await app.tapButtons('Erneut versuchen', 'PDF speichern');
  await captureScreen('pdf-preview-sent-dialog');
});

test('captures a correction after signing', async ({
  app,
  page,
  captureScreen,
  screenRecords,
}) => {
  await app.open(screenRecords);
  await app.tapButtons(/K-1091/);
  await app.exportPdf();
  await app.getText('PDF geteilt').waitFor({ state: 'detached' });
  await app.tapButtons('Zurück', 'Bearbeiten');
  await app.advanceToStep(3);
  await captureScreen('wizard-description');
  await app.advanceToStep(4);
  await app.fillFields({ 'Fahrtstrecke (km)': '13' });
  await app
    .getButton(/^Mantelleitung/)
    .first()
    .tap();
  await captureScreen('wizard-materials');
  await app.tapButtons('Weiter');
  await captureScreen('wizard-invalidation-dialog');
  await app.tapButtons('Speichern');
  await captureScreen('wizard-review');
  await app.tapButtons('Fertig');
  await captureScreen('detail-invalidated');
  await app.tapButtons('Erneut unterschreiben');
  await captureScreen('signature-changes-portrait');
  await rotateDevice(page);
  await captureScreen('signature-changes-landscape');
  await rotateDevice(page);
  await app.confirmSignature();
  await app.tapButtons('Weitere Aktionen', 'Verlauf');
  await captureScreen('history');
  await app.tapButtons(/^Diese Fassung als PDF/);
  await captureScreen('pdf-preview-earlier-version');
});

test('captures the signature screen', async ({
  app,
  page,
  captureScreen,
  screenRecords,
}) => {
  await app.open({
    ...screenRecords,
    timesheets: screenRecords.timesheets.with(-1, {
      ...screenRecords.timesheets.at(-1),
      status: 'draft',
    }),
  });
  await app.tapButtons(/K-1091/, 'Unterschreiben');
  await captureScreen('signature-portrait');
  await rotateDevice(page);
  await app.tapButtons('Alle Angaben');
  await captureScreen('signature-summary-landscape');
  await app.tapButtons('Schließen', 'Anmerkung des Kunden');
  await captureScreen('signature-remark-landscape');
  await app.tapButtons('Fertig');
  await app.drawSignature();
  await app.fillFields({ 'Name in Druckbuchstaben': 'Maria Berger' });
  await captureScreen('signature-landscape');
});

test('captures a database that does not open', async ({
  app,
  page,
  captureScreen,
}) => {
  await page.route('**/*.wasm*', route => route.abort());
  await page.goto('/?frameless');
  await app.getButton('Erneut versuchen').waitFor();
  await captureScreen('start-failure');
});
