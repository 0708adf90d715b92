import { expect, test } from './support/fixtures';

test('a desktop window shows a phone frame that turns for signing', async ({
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const frame = page.getByTitle('Stundensiegel');
  const getButton = name =>
    frame.contentFrame().getByRole('button', { name }).first();
  await getButton('Neuer Stundenzettel').waitFor();
  await page.getByRole('button', { name: 'Load sample data' }).click();

  await getButton(/Entwurf/).click();
  await getButton('Unterschreiben').click();

  await expect
    .poll(() => frame.boundingBox())
    .toMatchObject({ width: 844, height: 390 });
});

test('a second tab says that the preview is already open', async ({
  app,
  context,
}) => {
  await app.open();
  const secondPage = await context.newPage();

  await secondPage.goto('/');

  await expect(secondPage.getByText('open in another tab')).toBeVisible();
});
