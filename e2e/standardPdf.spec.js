import { buildMaterialLine, buildTestPrintData } from '../test-utils/builders';
import { buildPngFile, toDataUri } from './support/files';
import { expect, test } from './support/fixtures';
import { findColorBounds } from './support/readPdf';

const WORDS = Array.from({ length: 555 }, (_, index) => `Wort${1000 + index}`);
const MATERIALS = Array.from(
  { length: 200 },
  (_, index) => `Teil${1000 + index}`,
);

const LONGEST_PRINT_DATA = buildTestPrintData({
  timesheet: {
    jobNumber: 'W'.repeat(40),
    location: 'W'.repeat(200),
    workDescription: WORDS.join(' ').padEnd(5000, '.'),
    materialLines: MATERIALS.map((name, index) =>
      buildMaterialLine({
        description: `${name} `.padEnd(index + 1, 'W'),
        quantity: 999_999.999,
      }),
    ),
  },
  client: { name: 'W'.repeat(80), contact: 'W'.repeat(120) },
  signer: { signerName: 'W'.repeat(60), remark: 'W'.repeat(300) },
  template: { title: 'W'.repeat(40), footerText: 'W'.repeat(300) },
  settings: { companyName: 'W'.repeat(80), companyAddress: 'W'.repeat(200) },
});

function findOverlappingItems({ items }) {
  const visibleItems = items.filter(({ text }) => text.trim() !== '');
  const startsBeforeEndOf = (first, second) =>
    first.left < second.left + second.width - 0.5 &&
    first.baseline - first.fontSize < second.baseline;
  return visibleItems.filter(item =>
    visibleItems.some(
      other =>
        other !== item &&
        startsBeforeEndOf(item, other) &&
        startsBeforeEndOf(other, item),
    ),
  );
}

test('prints an ordinary timesheet on one A4 page', async ({
  printTimesheet,
}) => {
  const pages = await printTimesheet(buildTestPrintData());

  expect(pages).toMatchObject([
    { width: expect.closeTo(595, -0.5), height: expect.closeTo(842, -0.5) },
  ]);
});

test.describe('with the longest content', () => {
  let pages;

  test.beforeEach(async ({ printTimesheet }) => {
    pages = await printTimesheet(LONGEST_PRINT_DATA);
  });

  test('prints all of the text', () => {
    expect(
      pages.flatMap(({ text }) => text.match(/(Wort|Teil)\d+/g) ?? []),
    ).toEqual([...WORDS, ...MATERIALS]);
  });

  test('repeats the table header on every page with materials', () => {
    expect(pages.map(({ text }) => text.includes('Bezeichnung'))).toEqual(
      pages.map(({ text }) => text.includes('Teil')),
    );
  });

  test('overlaps no text', () => {
    expect(pages.flatMap(findOverlappingItems)).toEqual([]);
  });

  test('has exactly the pages that it numbers', () => {
    expect(pages.map(({ text }) => text)).toEqual(
      pages.map((_, index) =>
        expect.stringContaining(`Seite ${index + 1} von ${pages.length}`),
      ),
    );
  });
});

test('wraps a word of 300 characters inside the margins', async ({
  printTimesheet,
}) => {
  const [page] = await printTimesheet(
    buildTestPrintData({ timesheet: { workDescription: 'x'.repeat(300) } }),
  );

  const itemsInsideMargin = page.items.filter(
    ({ text, left, width }) =>
      /^x+$/.test(text) && left + width < page.width - 42,
  );
  expect(itemsInsideMargin.map(({ text }) => text).join('')).toHaveLength(300);
});

for (const text of [
  'Müller & Söhne',
  'Riso <1 MΩ, U<Umin, 3×1,5 mm²',
  '<b>x</b>',
  'Şükrü Yılmaz',
  'Łukasz Wąsik',
  'Олександр',
  '3x1 -> fix',
]) {
  test(`prints "${text}" as extractable text`, async ({ printTimesheet }) => {
    const [page] = await printTimesheet(
      buildTestPrintData({ timesheet: { workDescription: text } }),
    );

    expect(page.text).toContain(text);
  });
}

for (const [width, height] of [
  [600, 60],
  [120, 600],
]) {
  test(`prints a logo of ${width} × ${height} undistorted`, async ({
    printTimesheet,
  }) => {
    const headerLogoUri = `images/logo_${width}x${height}.png`;
    const dataUri = toDataUri(
      buildPngFile({ width, height, color: '#FF00FF' }),
    );

    const [page] = await printTimesheet(
      buildTestPrintData({ template: { headerLogoUri } }),
      new Map([[headerLogoUri, dataUri]]),
    );

    const { left, top, right, bottom } = await findColorBounds(
      page,
      [255, 0, 255],
    );
    expect((right - left) / (bottom - top) / (width / height)).toBeCloseTo(
      1,
      0.6,
    );
  });
}
