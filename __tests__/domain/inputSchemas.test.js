import fc from 'fast-check';
import { formatUngroupedNumber } from '../../src/domain/formatting';
import {
  breakMinutesSchema,
  createTextSchema,
  distanceSchema,
  endTimeSchema,
  quantitySchema,
  startTimeSchema,
} from '../../src/domain/inputSchemas';

function getMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

describe('time', () => {
  test.each(['7', '07', '7:00', '7 Uhr'])('parses %j as 07:00', text => {
    expect(startTimeSchema.parse(text)).toBe('07:00');
  });

  test.each([
    '730',
    '0730',
    '7:30',
    '7.30',
    '7,30',
    '7:30 Uhr',
    ' 07:30\u00a0',
  ])('parses %j as 07:30', text => {
    expect(startTimeSchema.parse(text)).toBe('07:30');
  });

  test.each(['7,5', '7:5', '25:00', '7:60', '24:01', '07300'])(
    'shows the format for %j',
    text => {
      expect(getMessage(endTimeSchema, text)).toContain('z. B. 07:30');
    },
  );

  test('accepts 24:00 as an end', () => {
    expect(endTimeSchema.parse('24:00')).toBe('24:00');
  });

  test('rejects 24:00 as a start', () => {
    expect(getMessage(startTimeSchema, '24:00')).toContain('00:00');
  });
});

describe('distance', () => {
  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    [' 12,5 km', 12.5],
    ['12,50', 12.5],
    ['1.234,5', 1234.5],
    ['9999,9', 9999.9],
    ['', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(distanceSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['-3', 'nicht negativ'],
    ['−3', 'nicht negativ'],
    ['10000', 'Höchstens 9.999,9'],
    ['12,55', 'Höchstens 1 Nachkommastelle'],
    ['1e3', 'z. B. 12,5'],
    ['1.250', '1250 oder 1,25'],
  ])('rejects %j with %j', (text, expected) => {
    expect(getMessage(distanceSchema, text)).toContain(expected);
  });
});

describe('quantity', () => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1 250', 1250],
    ['', null],
  ])('parses %j as %p', (text, expected) => {
    expect(quantitySchema.parse(text)).toBe(expected);
  });

  test.each([
    ['1.250', '1250 oder 1,25'],
    ['1000000', 'Höchstens 999.999,999'],
    ['0,1234', 'Höchstens 3 Nachkommastellen'],
  ])('rejects %j with %j', (text, expected) => {
    expect(getMessage(quantitySchema, text)).toContain(expected);
  });

  test('parses the input text of every stored quantity back to that quantity', () => {
    const quantities = fc
      .integer({ min: 0, max: 999_999_999 })
      .map(thousandths => thousandths / 1000);
    fc.assert(
      fc.property(quantities, quantity => {
        expect(quantitySchema.parse(formatUngroupedNumber(quantity))).toBe(
          quantity,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('break', () => {
  test.each([
    ['45', 45],
    ['45 Min.', 45],
    ['1:15', 75],
    ['', 0],
  ])('parses %j as %d', (text, expected) => {
    expect(breakMinutesSchema.parse(text)).toBe(expected);
  });

  test.each([
    ['0,5', 'ganzen Minuten'],
    ['601', 'Höchstens 600'],
  ])('rejects %j with %j', (text, expected) => {
    expect(getMessage(breakMinutesSchema, text)).toContain(expected);
  });
});

describe('text', () => {
  test('names the limit and the excess instead of cutting', () => {
    expect(getMessage(createTextSchema(5), 'abcdefg')).toBe(
      'Höchstens 5 Zeichen (2 zu viel)',
    );
  });

  test('normalizes pasted spacing, invisible characters and decomposed umlauts', () => {
    expect(
      createTextSchema(20).parse('\ufeffMu\u0308ller\u00a0 \tBau\u200b\n'),
    ).toBe('Müller Bau');
  });

  test('keeps line breaks in a multi-line field', () => {
    expect(
      createTextSchema(20, { isMultiline: true }).parse('a\r\n\r\nb'),
    ).toBe('a\n\nb');
  });
});
