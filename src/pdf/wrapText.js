import { measureText } from './fonts';

/** Splits into the parts that a line may not break: words with their trailing spaces. */
function splitIntoSegments(paragraph, style, maxWidth) {
  const words = paragraph.match(/[^ ]+ *| +/g) ?? [];
  return words.flatMap(word =>
    measureText(word.trimEnd(), style) > maxWidth ? [...word] : word,
  );
}

function wrapParagraph(paragraph, style, maxWidth) {
  const lines = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of splitIntoSegments(paragraph, style, maxWidth)) {
    const visibleWidth = measureText(segment.trimEnd(), style);
    if (
      line !== '' &&
      visibleWidth > 0 &&
      lineWidth + visibleWidth > maxWidth
    ) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += measureText(segment, style);
  }
  return [...lines, line.trimEnd()];
}

/** Breaks `text` into lines of at most `maxWidth` px. A longer word breaks anywhere. */
export function wrapText(text, style, maxWidth) {
  if (text === '') {
    return [];
  }
  return text
    .replace(/\t/g, '    ')
    .split('\n')
    .flatMap(paragraph => wrapParagraph(paragraph, style, maxWidth));
}
