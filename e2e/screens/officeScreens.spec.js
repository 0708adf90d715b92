import { buildFormPdf, buildPngFile } from '../support/files';
import { test } from '../support/fixtures';
import { positionField } from '../support/positionField';
import { describeTimesheet } from '../support/records';

test('captures the empty states', async ({ app, captureScreen }) => {
  await app.open();
  await app.tapButtons('Monatsübersicht');
  await captureScreen('report-empty');
  await app.tapButtons('Zurück', 'Kunden');
  await captureScreen('clients-empty');
  await app.tapButtons('Neuer Kunde', 'Speichern');
  await captureScreen('client-editor-error');
  await app.setSwitch('denyPhotoPermission', true);
  await app.tapButtons(/^Logo/);
  await app.getField('Fußzeile').scrollIntoViewIfNeeded();
  await captureScreen('client-editor-permission-denied');
});

test('captures the client screens', async ({
  app,
  captureScreen,
  screenRecords,
}) => {
  await app.open(screenRecords);
  await app.tapButtons('Kunden');
  await captureScreen('clients');
  await app.tapButtons(/^Beispiel GmbH/);
  await captureScreen('client-editor');
  await app.selectOption('Eigene Farbe');
  await captureScreen('client-editor-color-wheel');
  await app.tapButtons('Schließen');
  await app.chooseFile(
    /^Logo/,
    buildPngFile({ width: 900, height: 300, margin: 40 }),
  );
  await app.getField('Fußzeile').scrollIntoViewIfNeeded();
  await captureScreen('client-editor-template');
  await app.tapButtons(/^Logo Ändern/);
  await captureScreen('client-editor-logo-sheet');
  await app.tapButtons('Schließen', 'Vorschau');
  await captureScreen('client-template-preview');
  await app.tapButtons('Zurück', 'Weitere Aktionen', 'Löschen');
  await captureScreen('client-delete-dialog');
});

test('captures the field editor', async ({
  app,
  captureScreen,
  screenRecords,
}) => {
  await app.open(screenRecords);
  await app.tapButtons('Kunden', /^Beispiel GmbH/, /^Formular des Kunden/);
  await captureScreen('form-source-sheet');
  await app.chooseFile('PDF wählen', await buildFormPdf({ pageCount: 3 }));
  await app.getByRole('img', 'Seite 1 von 3').waitFor();
  await captureScreen('form-page-picker');
  await app.tapButtons('Diese Seite verwenden');
  await captureScreen('form-editor-empty');
  for (const label of [
    'Auftragsnummer',
    'Einsatzort',
    'Unterschrift',
    'Name',
    'Beginn',
  ]) {
    await positionField(app, label);
  }
  await captureScreen('form-editor');
  await app.tapButtons('Vergrößern');
  await captureScreen('form-editor-zoomed');
  await app.tapButtons('Feld hinzufügen');
  await captureScreen('form-editor-field-sheet');
  await app.tapButtons('Schließen', 'Übernehmen', 'Vorschau');
  await captureScreen('form-preview');
});

test('captures the monthly report', async ({
  app,
  captureScreen,
  screenRecords,
}) => {
  await app.open({
    ...screenRecords,
    timesheets: [
      ...screenRecords.timesheets,
      describeTimesheet({ jobNumber: 'K-1092' }),
    ],
  });
  await app.tapButtons('Monatsübersicht');
  await captureScreen('report');
  await app.tapButtons(/ohne gültige Unterschrift/);
  await captureScreen('report-unsigned');
  await app.tapButtons('Zurück');
  await app.selectOption('Kunden');
  await captureScreen('report-clients');
  await app.tapButtons(/^Beispiel GmbH/);
  await captureScreen('report-one-client');
  await app.tapButtons('Sammel-PDF');
  await app.getButton('Teilen').waitFor();
  await captureScreen('report-preview');
});

test('captures the settings and the backup', async ({
  app,
  captureScreen,
  screenRecords,
}) => {
  await app.open(screenRecords);
  await app.tapButtons('Einstellungen');
  await captureScreen('settings');
  await app.tapButtons('Feiertage');
  await captureScreen('settings-holiday-sheet');
  await app.tapButtons('Schließen', /^Über Stundensiegel/);
  await captureScreen('settings-about');
  await app.tapButtons(/^Lizenzen/);
  await captureScreen('settings-licenses');
  await app.tapButtons(/^Inter/);
  await captureScreen('settings-license-sheet');
  await app.tapButtons('Schließen');
  await app.tapButtons('Zurück', 'Zurück', /^Sicherung erstellen/);
  await app.getButton('Speichern oder senden').waitFor();
  await captureScreen('backup-ready');
  await app.tapButtons('Speichern oder senden');
  const backupFile = await app.saveSharedFile();
  await captureScreen('backup-saved');

  await app.callPreviewState('queueCommand', 'resetData');
  await app.open();
  await app.open({ timesheets: [describeTimesheet()] });
  await app.tapButtons('Einstellungen', /^Sicherung einlesen/);
  await captureScreen('backup-import-start');
  await app.chooseFile('Datei wählen', {
    ...backupFile,
    buffer: backupFile.buffer.subarray(0, 999),
  });
  await captureScreen('backup-import-failure');
  await app.chooseFile('Datei wählen', backupFile);
  await app.getButton('Einlesen').waitFor();
  await captureScreen('backup-import-contents');
  await app.tapButtons('Einlesen');
  await app.getButton('Fertig').waitFor();
  await captureScreen('backup-import-report');
});

test('captures a month past the limit and a long backup', async ({
  app,
  page,
  captureScreen,
}) => {
  await app.open({
    timesheets: Array.from({ length: 201 }, (_, index) =>
      describeTimesheet({ jobNumber: `K-${index}` }),
    ),
  });
  await app.tapButtons('Monatsübersicht', 'Sammel-PDF');
  await captureScreen('report-limit-dialog');
  // The backup stalls at its check of the free space, halfway through.
  await page.evaluate(() => {
    navigator.storage.estimate = () => new Promise(() => {});
  });
  await app.tapButtons(
    'Abbrechen',
    'Zurück',
    'Einstellungen',
    /^Sicherung erstellen/,
  );
  await captureScreen('backup-progress');
});
