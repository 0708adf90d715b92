import fonts from './fonts.generated.json';

// A character that Inter lacks comes from a system font; none of those is wider than this.
const FALLBACK_ADVANCE_WIDTH = 1300;

/** Returns the width of one line of `text` in px. */
export function measureText(text, { size, weight }) {
  const advanceWidths = fonts.advanceWidths[weight];
  let thousandthsOfEm = 0;
  for (const character of text) {
    thousandthsOfEm +=
      advanceWidths[character.codePointAt(0)] ?? FALLBACK_ADVANCE_WIDTH;
  }
  return (thousandthsOfEm * size) / 1000;
}

function toHexRanges({ ranges }) {
  return ranges.map(range =>
    range.map(codePoint => codePoint.toString(16).padStart(4, '0')),
  );
}

function isFontFaceUsed(fontFace, text) {
  const characterClass = toHexRanges(fontFace).map(
    ([first, last]) => `\\u${first}-\\u${last}`,
  );
  return new RegExp(`[${characterClass.join('')}]`).test(text);
}

function buildFontFaceRule(fontFace) {
  const unicodeRange = toHexRanges(fontFace).map(
    ([first, last]) => `U+${first}-${last}`,
  );
  return `@font-face{font-family:Inter;font-display:swap;font-weight:${fontFace.weight};unicode-range:${unicodeRange.join()};src:url(data:font/woff2;base64,${fontFace.base64})}`;
}

/** Returns the inlined font subsets that `text` needs. */
export function buildFontCss(text) {
  return fonts.fontFaces
    .filter(fontFace => isFontFaceUsed(fontFace, text))
    .map(buildFontFaceRule)
    .join('\n');
}
