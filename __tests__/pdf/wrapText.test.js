import fc from 'fast-check';
import { measureText } from '../../src/pdf/fonts';
import { TEXT_STYLES } from '../../src/pdf/pageStyle';
import { wrapText } from '../../src/pdf/wrapText';

const STYLE = TEXT_STYLES.body;
const texts = fc.string({
  unit: fc.constantFrom(...'Wil äЖ😀 \n'),
  maxLength: 400,
  size: 'max',
});
const widths = fc.integer({ min: 20, max: 600 });

test('keeps every line within the width', () => {
  fc.assert(
    fc.property(texts, widths, (text, width) => {
      expect(
        wrapText(text, STYLE, width).filter(
          line => measureText(line, STYLE) > width + 0.01,
        ),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('loses no visible character', () => {
  fc.assert(
    fc.property(texts, widths, (text, width) => {
      expect(wrapText(text, STYLE, width).join('').replace(/\s/g, '')).toBe(
        text.replace(/\s/g, ''),
      );
    }),
    { seed: 1 },
  );
});

test('breaks between words where it can', () => {
  expect(wrapText('Zuleitung neu aufgelegt', STYLE, 100)).toEqual([
    'Zuleitung neu',
    'aufgelegt',
  ]);
});

test('keeps empty lines', () => {
  expect(wrapText('a\n\nb', STYLE, 100)).toEqual(['a', '', 'b']);
});
