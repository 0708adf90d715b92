import { getImageClassName } from '../../src/pdf/blocks';
import { layOutFormFields } from '../../src/pdf/formLayout';
import {
  buildFormTemplate,
  buildMaterialLine,
  buildTestPrintData,
  buildWorkerEntry,
} from '../../test-utils/builders';
import { buildPageTexts, buildTestDocument } from '../../test-utils/pageTexts';

function buildFormTexts({ fieldPositions, template, ...overrides } = {}) {
  return buildPageTexts({
    ...overrides,
    template: { ...buildFormTemplate({ fieldPositions }), ...template },
  });
}

function getFontSizeInPoints(location) {
  const printData = buildTestPrintData({
    timesheet: { location },
    template: { fieldPositions: { location: { x: 0, y: 0, w: 100, h: 100 } } },
  });
  const [{ textLayout }] = layOutFormFields(printData, {
    width: 106,
    height: 20,
  });
  return textLayout.style.size * 0.75;
}

test('needs no attachment when every value has a position', () => {
  expect(buildFormTexts()).toHaveLength(1);
});

test.each([
  [5, 10.5],
  [18, 7],
])(
  'prints %d characters in a narrow field at %d pt',
  (characterCount, expected) => {
    expect(getFontSizeInPoints('n'.repeat(characterCount))).toBeCloseTo(
      expected,
    );
  },
);

test('moves text that does not fit to the attachment and refers to it', () => {
  const [formText, attachmentText] = buildFormTexts({
    timesheet: { workDescription: `${'Kabel gezogen. '.repeat(40)}Schluss` },
    fieldPositions: { workDescription: { x: 50, y: 5, w: 30, h: 3 } },
  });

  expect(formText).toContain('siehe Anlage');
  expect(attachmentText).toContain('Schluss');
});

test.each([
  [
    'materials',
    { timesheet: { materialLines: [buildMaterialLine()] } },
    'Mantelleitung',
  ],
  ['the distance', { timesheet: { distanceKm: 12 } }, '12 km'],
  [
    'a qualification',
    {
      timesheet: {
        workerEntries: [buildWorkerEntry({ qualification: 'Azubi' })],
      },
    },
    'Azubi',
  ],
  ['the client', { client: { name: 'Adler' } }, 'Adler'],
  ['a remark', { signer: { remark: 'Unter Vorbehalt' } }, 'Unter Vorbehalt'],
])(
  'prints %s without a position on the attachment',
  (subject, overrides, expected) => {
    expect(buildFormTexts(overrides)[1]).toContain(expected);
  },
);

test('adds no attachment for materials that the template hides', () => {
  expect(
    buildFormTexts({
      timesheet: { materialLines: [buildMaterialLine()] },
      template: { showMaterials: false },
    }),
  ).toHaveLength(1);
});

test.each([
  ['holiday', true],
  ['normal', false],
])('on a %s day the holiday cross is printed: %s', (dayType, expected) => {
  const [formText] = buildFormTexts({
    timesheet: { dayType },
    fieldPositions: { holidayCross: { x: 50, y: 5, w: 1.5, h: 1.2 } },
  });

  expect(formText.includes(' X ')).toBe(expected);
});

test('prints the job number, the page number and the watermark on form and attachment', () => {
  expect(
    buildFormTexts({ timesheet: { distanceKm: 12 }, signer: null }),
  ).toEqual(
    [1, 2].map(pageNumber =>
      expect.stringMatching(
        `Auftrag K-1001.*Seite ${pageNumber} von 2.*UNSIGNIERT`,
      ),
    ),
  );
});

test('shrinks a date instead of breaking it across lines', () => {
  const [formText] = buildFormTexts({
    signer: null,
    fieldPositions: { billingDate: { x: 50, y: 5, w: 9, h: 4 } },
  });

  expect(formText).toContain('08.01.2027');
});

test('attaches a day type that has no cross of its own', () => {
  const { dayType: holidayCross, ...otherPositions } =
    buildFormTemplate().fieldPositions;

  const pageTexts = buildFormTexts({
    timesheet: { dayType: 'weekend' },
    template: { fieldPositions: { ...otherPositions, holidayCross } },
  });

  expect(pageTexts[1]).toContain('Wochenende');
});

test('draws a positioned logo', () => {
  const template = buildFormTemplate({
    fieldPositions: { companyLogo: { x: 50, y: 5, w: 20, h: 6 } },
  });

  const { html } = buildTestDocument({
    template,
    settings: { logoUri: 'images/logo_60x20.png' },
  });

  expect(html).toContain(getImageClassName('images/logo_60x20.png'));
});
