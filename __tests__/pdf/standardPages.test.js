import { buildMaterialLine, buildWorkerEntry } from '../../test-utils/builders';
import { buildPageTexts, buildTestDocument } from '../../test-utils/pageTexts';

const LONG_TIMESHEET = { workDescription: 'Zeile\n'.repeat(100).trim() };

test('totals minutes and not rounded hours', () => {
  const [pageText] = buildPageTexts({
    timesheet: {
      workerEntries: Array(3).fill(buildWorkerEntry({ end: '15:50' })),
    },
  });

  expect(pageText).toContain('8:20 8,33 h Gesamt 25:00 25,00 h');
});

test('marks an end after midnight', () => {
  const [pageText] = buildPageTexts({
    timesheet: {
      workerEntries: [buildWorkerEntry({ start: '22:00', end: '02:00' })],
    },
  });

  expect(pageText).toContain('02:00 +1 Tag');
});

test('replaces a hidden break column with a note', () => {
  const [pageText] = buildPageTexts({ template: { showBreak: false } });

  expect(pageText).toContain('Pausen sind bereits abgezogen.');
  expect(pageText).not.toContain('30 Min.');
});

test('omits a hidden distance', () => {
  expect(
    buildPageTexts({ template: { showDistance: false } })[0],
  ).not.toContain('Fahrtstrecke');
});

test('omits the travel time column when no worker has one', () => {
  expect(buildPageTexts()[0]).not.toContain('Fahrzeit');
});

test('totals travel time apart from working time', () => {
  const [pageText] = buildPageTexts({
    timesheet: {
      workerEntries: Array(2).fill(buildWorkerEntry({ travelMinutes: 40 })),
    },
  });

  expect(pageText).toContain('Gesamt 16:00 16,00 h 80 Min.');
});

test('prints the qualification beside the name', () => {
  const [pageText] = buildPageTexts({
    timesheet: {
      workerEntries: [buildWorkerEntry({ qualification: 'Meister' })],
    },
  });

  expect(pageText).toContain('Jonas Weber (Meister)');
});

test('prints the remark with the signature', () => {
  expect(
    buildPageTexts({ signer: { remark: 'Unter Vorbehalt' } })[0],
  ).toContain('ANMERKUNG DES KUNDEN Unter Vorbehalt');
});

test('prints the job number, the checksum and the page number on every page', () => {
  expect(buildPageTexts({ timesheet: LONG_TIMESHEET })).toEqual(
    [1, 2, 3].map(pageNumber =>
      expect.stringMatching(
        `Auftrag K-1001.*Prüfcode [0-9A-F-]{19} · Seite ${pageNumber} von 3`,
      ),
    ),
  );
});

test('prints the watermark on every page without a signature', () => {
  expect(buildPageTexts({ timesheet: LONG_TIMESHEET, signer: null })).toEqual(
    Array(3).fill(expect.stringContaining('UNSIGNIERT')),
  );
});

test('prints no watermark with a valid signature', () => {
  expect(buildPageTexts()[0]).not.toMatch(/UNSIGNIERT|Frühere Fassung/);
});

test('keeps the last line, the sentence, the name and the time on one page for 1 to 120 lines', () => {
  for (let lineCount = 1; lineCount <= 120; lineCount++) {
    const pageTexts = buildPageTexts({
      timesheet: {
        workDescription: `${'Zeile\n'.repeat(lineCount - 1)}Schluss`,
      },
    });

    expect(pageTexts.at(-1)).toMatch(
      /Schluss.*Mit meiner Unterschrift.*Maria Berger · 08\.01\.2027, 15:42 Uhr/,
    );
  }
});

test('escapes markup in every text that a user can enter', () => {
  const markup = '"><img src=x>';
  const { html } = buildTestDocument({
    timesheet: {
      jobNumber: markup,
      location: markup,
      workDescription: markup,
      workerEntries: [
        buildWorkerEntry({ name: markup, qualification: markup }),
      ],
      materialLines: [buildMaterialLine({ description: markup, unit: markup })],
    },
    client: { name: markup, contact: markup },
    signer: { signerName: markup, remark: markup },
    template: { title: markup, footerText: markup },
    settings: { companyName: markup, companyAddress: markup },
  });

  expect(html).not.toContain('<img');
});

test('forbids scripts and requests by policy', () => {
  expect(buildTestDocument().html).toContain(
    `content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:"`,
  );
});

test('inlines no Cyrillic font subset for German text', () => {
  expect(buildTestDocument().html).not.toContain('U+0400');
});
