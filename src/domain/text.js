// Control characters other than tab and line breaks, the soft hyphen, zero-width
// spaces and direction marks. They arrive with pasted text and are invisible.
const INVISIBLE_CHARACTERS =
  // eslint-disable-next-line no-control-regex
  /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const LINE_BREAKS = /\r\n|[\r\v\f\u2028\u2029]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

const germanCollator = new Intl.Collator('de', { numeric: true });

export function normalizeMultilineText(text) {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LINE_BREAKS, '\n')
    .normalize('NFC')
    .trim();
}

export function normalizeSingleLineText(text) {
  return normalizeMultilineText(text).replace(/\s+/g, ' ');
}

/** Returns equal keys for texts that differ only in case, spacing or dash type. */
export function toComparisonKey(text) {
  // Upper case first, so that "ß" equals "SS" and "ı" equals "I".
  return normalizeSingleLineText(text)
    .replace(DASHES, '-')
    .toUpperCase()
    .toLowerCase();
}

/** Like toComparisonKey, but "J. Weber" also equals "J.Weber". */
export function toNameKey(name) {
  return toComparisonKey(name).replace(/ /g, '');
}

export function compareGermanText(left, right) {
  return germanCollator.compare(left, right);
}

export function getInitials(name) {
  const words = name.split(' ').filter(word => /^[\p{L}\d]/u.test(word));
  return words
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter.toUpperCase())
    .join('');
}
