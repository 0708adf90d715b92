// Writes the Inter subsets that the PDF inlines, and the advance widths that wrapText needs.
const fs = require('node:fs');
const path = require('node:path');
const fontkit = require('fontkit');
const subsetFont = require('subset-font');

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const FONT_FILE_NAMES = { 400: 'Inter-Regular.ttf', 600: 'Inter-SemiBold.ttf' };

// A document inlines only the subsets whose characters it uses.
const SUBSET_RANGES = {
  german:
    '20-7e a0 a7 b0 b2-b3 b7 c4 d6-d8 dc df e4 e9 f6 fc 2013 2018-201a 201c-201e 2026 20ac',
  latin1:
    'a1-a6 a8-af b1 b4-b6 b8-c3 c5-d5 d9-db dd-de e0-e3 e5-e8 ea-f5 f7-fb fd-ff',
  latinExtendedA: '100-17f 218-21b',
  latinExtendedB: '180-217 21c-24f 1e00-1eff',
  greek: '370-3ff',
  cyrillic: '400-4ff',
  symbols:
    '2010-2012 2014-2017 2020-2025 2030-20ab 20ad-2193 2200-2300 25a0-25cf 2713 2717',
};

function parseRanges(rangesText) {
  return rangesText.split(' ').map(range => {
    const [first, last = first] = range
      .split('-')
      .map(hex => parseInt(hex, 16));
    return [first, last];
  });
}

function listCodePoints(ranges) {
  return ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, index) => first + index),
  );
}

async function generateFonts() {
  const fontFaces = [];
  const advanceWidths = {};
  for (const [weight, fileName] of Object.entries(FONT_FILE_NAMES)) {
    const fontBytes = fs.readFileSync(
      path.join(PROJECT_DIRECTORY, 'fonts', fileName),
    );
    const font = fontkit.create(fontBytes);
    advanceWidths[weight] = {};
    for (const ranges of Object.values(SUBSET_RANGES).map(parseRanges)) {
      const codePoints = listCodePoints(ranges).filter(codePoint =>
        font.hasGlyphForCodePoint(codePoint),
      );
      for (const codePoint of codePoints) {
        const { advanceWidth } = font.glyphForCodePoint(codePoint);
        advanceWidths[weight][codePoint] = Math.ceil(
          (advanceWidth * 1000) / font.unitsPerEm,
        );
      }
      // Without layout features a line is as wide as its glyphs, and "3x1" stays "3x1".
      const woff2 = await subsetFont(
        fontBytes,
        String.fromCodePoint(...codePoints),
        {
          targetFormat: 'woff2',
          keepFeatures: [],
          noHinting: true,
        },
      );
      fontFaces.push({ weight, ranges, base64: woff2.toString('base64') });
    }
  }
  fs.writeFileSync(
    path.join(PROJECT_DIRECTORY, 'src/pdf/fonts.generated.json'),
    JSON.stringify({ fontFaces, advanceWidths }),
  );
}

generateFonts();
