import { writeFile } from 'node:fs/promises';
import { degrees, PageSizes, PDFHexString } from 'pdf-lib';
import { buildFormPdf, FORM_CELLS, toPdfFile } from './support/files';
import { expect, test } from './support/fixtures';
import { positionField } from './support/positionField';
import { describeTimesheet } from './support/records';

async function importForm(app, file) {
  const workerEntries = [{ name: 'Jonas Weber', start: '07:00', end: '12:30' }];
  await app.open({
    clients: [{ name: 'Beispiel GmbH' }],
    timesheets: [
      describeTimesheet({
        clientName: 'Beispiel GmbH',
        distanceKm: 0,
        workDescription: 'Zuleitung neu aufgelegt.',
        workerEntries,
      }),
    ],
  });
  await app.tapButtons('Kunden', /^Beispiel GmbH/, /^Formular des Kunden/);
  await app.chooseFile('PDF wählen', file);
}

function getFormBox(page) {
  return page.getByLabel('Formular', { exact: true }).boundingBox();
}

test('prints a signed timesheet into the cells of a form that was set up by touch', async ({
  app,
}) => {
  test.slow();
  await importForm(app, await buildFormPdf());
  for (const label of Object.keys(FORM_CELLS)) {
    await positionField(app, label);
  }
  await app.tapButtons('Übernehmen', 'Speichern');
  await app.getButton(/Eigenes Formular/).waitFor();
  await app.tapButtons('Zurück', /K-1001/, 'Unterschreiben');
  await app.confirmSignature();

  const pages = await app.exportPdf();

  expect(pages).toHaveLength(1);
  const { left } = pages[0].items.find(({ text }) => text === '12:30');
  expect((left / pages[0].width) * 100).toBeCloseTo(FORM_CELLS.Ende.x, -0.4);
});

const PAGE_VARIANTS = {
  rotated: {
    aspectRatio: 297 / 210,
    modifyPage: page => page.setRotation(degrees(90)),
  },
  cropped: {
    aspectRatio: 2,
    modifyPage: page => page.setCropBox(50, 400, 500, 250),
  },
  'US Letter': {
    aspectRatio: 8.5 / 11,
    modifyPage: page => page.setSize(...PageSizes.Letter),
  },
  oversized: { aspectRatio: 210 / 297, modifyPage: page => page.scale(8, 8) },
};

for (const [variantName, { aspectRatio, modifyPage }] of Object.entries(
  PAGE_VARIANTS,
)) {
  test(`shows a page that is ${variantName} undistorted`, async ({
    app,
    page,
  }) => {
    await importForm(
      app,
      await buildFormPdf({ modifyPdf: pdf => modifyPage(pdf.getPage(0)) }),
    );

    const { width, height } = await getFormBox(page);
    expect(width / height).toBeCloseTo(aspectRatio);
  });
}

test('uses the page that the user picks', async ({ app, page }) => {
  await importForm(
    app,
    await buildFormPdf({
      pageCount: 2,
      modifyPdf: pdf => pdf.getPage(1).setSize(600, 200),
    }),
  );

  await app.tapButtons('Nächste Seite', 'Diese Seite verwenden');

  const { width, height } = await getFormBox(page);
  expect(width / height).toBeCloseTo(3, 1);
});

test('zooms the form with two fingers', async ({ app, page }) => {
  await importForm(app, await buildFormPdf());
  const fittedBox = await getFormBox(page);

  await app.sendTouchFrames(
    [20, 40, 60, 80, 100, 120, 140].map(offset => [
      { id: 0, x: 195 - offset, y: 350 },
      { id: 1, x: 195 + offset, y: 350 },
    ]),
  );

  await expect
    .poll(async () => (await getFormBox(page)).width)
    .toBeGreaterThan(fittedBox.width * 1.5);
});

function addPassword({ context }) {
  const hash = PDFHexString.of('ab'.repeat(32));
  context.trailerInfo.ID = context.obj([hash, hash]);
  context.trailerInfo.Encrypt = context.obj({
    Filter: 'Standard',
    V: 1,
    R: 2,
    P: -4,
    O: hash,
    U: hash,
  });
}

async function writeOversizedFile() {
  const path = test.info().outputPath('oversized.pdf');
  await writeFile(path, Buffer.alloc(20 * 1024 * 1024 + 1));
  return path;
}

const REJECTED_FILES = {
  'PDF beschädigt': () => toPdfFile('%PDF-1.7 truncated'),
  'PDF ist passwortgeschützt': () => buildFormPdf({ modifyPdf: addPassword }),
  'PDF zu groß': writeOversizedFile,
};

for (const [message, buildFile] of Object.entries(REJECTED_FILES)) {
  test(`rejects a file with "${message}"`, async ({ app }) => {
    await importForm(app, await buildFile());

    await expect(app.getText(message)).toBeVisible();
  });
}
