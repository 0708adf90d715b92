import { expect, test } from './support/fixtures';
import { findColorBounds } from './support/readPdf';
import { describeTimesheet } from './support/records';

const SIGNED_RECORDS = {
  timesheets: [describeTimesheet({ status: 'signed' })],
};

async function openWorkersStep(app) {
  await app.open();
  await app.tapButtons('Neuer Stundenzettel');
  await app.fillFields({ Auftragsnummer: 'K-1001', Einsatzort: 'Halle 2' });
  await app.advanceToStep(2);
}

function countExportFiles(page) {
  return page.evaluate(async () => {
    const getResult = request =>
      new Promise(
        resolve => (request.onsuccess = () => resolve(request.result)),
      );
    const database = await getResult(indexedDB.open('files'));
    const paths = await getResult(
      database.transaction('files').objectStore('files').getAllKeys(),
    );
    return paths.filter(path => path.endsWith('.pdf')).length;
  });
}

test('1. First start: the list shows its empty state', async ({ app }) => {
  await app.open();

  await expect(app.getText('Noch keine Stundenzettel')).toBeVisible();
});

test('2. Create a timesheet: the list shows 8,00 h as a draft', async ({
  app,
}) => {
  await openWorkersStep(app);
  await app.fillFields({
    Name: 'Jonas Weber',
    Beginn: '07:00',
    Ende: '15:30',
    'Pause (Min.)': '30',
  });

  await app.finishWizard();
  await app.getButton('Unterschreiben').waitFor();
  await app.tapButtons('Zurück');

  await expect(app.getButton(/K-1001 Entwurf.*8,00 h/)).toBeVisible();
});

test('3. Worker limit: the add button is disabled at four', async ({ app }) => {
  await openWorkersStep(app);

  await app.tapButtons(...Array(3).fill('Mitarbeiter hinzufügen'));

  await expect(app.getButton('Mitarbeiter hinzufügen')).toBeDisabled();
});

test('4. Overnight shift: 22:00–02:00 shows 4,00 h', async ({ app }) => {
  await openWorkersStep(app);

  await app.fillFields({ Beginn: '22:00', Ende: '02:00', 'Pause (Min.)': '0' });

  await expect(app.getByRole('group', 'Mitarbeiter 1')).toContainText('4,00 h');
});

test('5. Duplicate job number: the error blocks "Weiter"', async ({ app }) => {
  await app.open({ timesheets: [describeTimesheet()] });
  await app.tapButtons('Neuer Stundenzettel');
  await app.fillFields({ Auftragsnummer: 'k-1001', Einsatzort: 'Halle 2' });

  await app.tapButtons('Weiter');

  await expect(app.getText('Auftragsnummer bereits vorhanden')).toBeVisible();
  await expect(app.getText('Schritt 1 von 5')).toBeVisible();
});

test('6. Signing: the detail screen shows the status and the thumbnail', async ({
  app,
}) => {
  await app.open({ timesheets: [describeTimesheet()] });
  await app.tapButtons(/K-1001/, 'Unterschreiben');

  await app.confirmSignature();

  await expect(app.getText('Unterschrieben')).toBeVisible();
  await expect(
    app.getByRole('img', 'Unterschrift von Maria Berger'),
  ).toBeVisible();
});

test('7. Tamper protection: a changed distance gives the banner and the watermark', async ({
  app,
}) => {
  await app.open(SIGNED_RECORDS);
  await app.tapButtons(/K-1001/, 'Bearbeiten');
  await app.advanceToStep(4);
  await app.fillFields({ 'Fahrtstrecke (km)': '13' });

  await app.tapButtons('Weiter', 'Speichern', 'Fertig');

  await expect(app.getText('Unterschrift ungültig')).toBeVisible();
  await expect(
    app.getText(
      'Unterschrift ungültig – Daten wurden nach der Unterschrift geändert',
    ),
  ).toBeVisible();
  expect((await app.exportPdf())[0].text).toContain('UNSIGNIERT');
});

test('8. Client template: the PDF has a green header and no materials', async ({
  app,
}) => {
  await app.open({
    clients: [{ name: 'Beispiel GmbH' }],
    timesheets: [
      describeTimesheet({
        clientName: 'Beispiel GmbH',
        materialLines: [{ description: 'Kabelkanal' }],
      }),
    ],
  });
  await app.tapButtons('Kunden', /^Beispiel GmbH/);
  await app.selectOption('Grün');
  await app.getByRole('switch', 'Material anzeigen').tap();
  await app.tapButtons('Speichern');
  await app.getButton(/Eigene Vorlage/).waitFor();
  await app.tapButtons('Zurück', /K-1001/);

  const [page] = await app.exportPdf();

  expect(page.text).not.toMatch(/MATERIAL|Kabelkanal/);
  const greenBounds = await findColorBounds(page, [0x1b, 0x7f, 0x46]);
  expect(greenBounds.top).toBeLessThan(40);
});

test('9. Cancelled share: the status stays signed', async ({ app }) => {
  await app.open(SIGNED_RECORDS);

  await app.tapButtons(
    /K-1001/,
    'PDF ansehen und teilen',
    'Teilen',
    'Abbrechen',
  );

  await expect(app.getButton('Teilen')).toHaveAttribute('aria-busy', 'false');
  await app.open();
  await expect(app.getButton(/K-1001 Unterschrieben/)).toBeVisible();
});

test('10. Delete a timesheet: it disappears with its export file', async ({
  app,
  page,
}) => {
  await app.open(SIGNED_RECORDS);
  await app.tapButtons(/K-1001/);
  await app.exportPdf();
  await expect(app.getText('Exportiert')).toBeVisible();
  expect(await countExportFiles(page)).toBeGreaterThan(0);

  await app.tapButtons('Zurück', 'Weitere Aktionen', 'Löschen', 'Löschen');

  await expect(app.getText('Noch keine Stundenzettel')).toBeVisible();
  expect(await countExportFiles(page)).toBe(0);
});

test('11. Photo permission denied: a message appears and the client saves', async ({
  app,
}) => {
  await app.open();
  await app.setSwitch('denyPhotoPermission', true);
  await app.tapButtons('Kunden', 'Neuer Kunde');
  await app.fillFields({ Name: 'Beispiel GmbH' });

  await app.tapButtons(/^Logo/);

  await expect(app.getText('Kein Zugriff auf Fotos')).toBeVisible();
  await expect(app.getButton(/^Logo/)).toBeDisabled();
  await app.tapButtons('Speichern');
  await expect(app.getButton('Beispiel GmbH Standardvorlage')).toBeVisible();
});

test('12. Weekend preselection: a Saturday preselects it, and it can be changed', async ({
  app,
}) => {
  await app.open({
    timesheets: [describeTimesheet({ billingDate: '2027-01-08' })],
  });

  await app.tapButtons(
    /K-1001/,
    'Bearbeiten',
    'Abrechnungsdatum',
    'Samstag, 16. Januar 2027',
    'Fertig',
  );

  await expect(app.getByRole('radio', 'Wochenende')).toBeChecked();
  await app.selectOption('Feiertag');
  await expect(app.getByRole('radio', 'Feiertag')).toBeChecked();
});
