import { expect, test } from './support/fixtures';
import { describeTimesheet } from './support/records';

async function openWizard(app, settings) {
  await app.open({
    settings,
    timesheets: [describeTimesheet({ billingDate: '2027-01-08' })],
  });
  await app.tapButtons(/K-1001/, 'Bearbeiten');
}

test('moves the focus on after the fourth digit of a time', async ({
  app,
  page,
}) => {
  await openWizard(app);
  await app.advanceToStep(2);
  await app.getField('Beginn').tap();
  await app.waitUntilStable();

  await page.keyboard.type('08151645', { delay: 100 });

  await expect(app.getField('Beginn')).toHaveValue('08:15');
  await expect(app.getField('Ende')).toHaveValue('16:45');
});

test('focuses the first invalid field and scrolls it into view', async ({
  app,
}) => {
  await openWizard(app);
  await app.advanceToStep(2);
  await app.fillFields({ Name: '' });

  await app.tapButtons(...Array(3).fill('Mitarbeiter hinzufügen'), 'Weiter');

  const firstName = app.getByRole('textbox', 'Name').first();
  await expect(firstName).toBeFocused();
  await expect(firstName).toBeInViewport();
});

for (const timezoneId of ['Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('stores and prints the picked date with its day type', async ({
      app,
    }) => {
      await openWizard(app, { holidayState: 'BY' });

      await app.tapButtons(
        'Abrechnungsdatum',
        'Freitag, 1. Januar 2027',
        'Fertig',
        'Schließen',
      );

      expect((await app.exportPdf())[0].text).toMatch(
        /Freitag, 01\.01\.2027\sTagesart\sFeiertag/,
      );
    });
  });
}
