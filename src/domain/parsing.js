import { formatCount, formatNumber } from './formatting';
import { toComparisonKey } from './text';
import { toMinutesOfDay } from './workingTime';

// Each parser takes typed text and returns `{ value }` or `{ errorMessage }`.

const TIME_PATTERN = /^(\d{1,2})(?:[:., ]?(\d{2}))?$/;
const TIME_FORMAT_MESSAGE =
  'Uhrzeit als Stunden und Minuten eingeben, z. B. 07:30';
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const GROUPED_NUMBER_PATTERN = /^[1-9]\d{0,2}([. ]\d{3})+(,\d*)?$/;
const DECIMAL_NUMBER_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Returns "HH:mm", or null for empty text. */
export function parseTime(text, { allowEndOfDay }) {
  if (text.trim() === '') {
    return { value: null };
  }
  const match = TIME_PATTERN.exec(
    toComparisonKey(text).replace(/ ?(uhr|h)$/, ''),
  );
  if (!match) {
    return { errorMessage: TIME_FORMAT_MESSAGE };
  }
  const [, hours, minutes = '00'] = match;
  const time = `${hours.padStart(2, '0')}:${minutes}`;
  if (time === '24:00') {
    return allowEndOfDay
      ? { value: time }
      : { errorMessage: 'Mitternacht als Beginn ist 00:00' };
  }
  return Number(hours) < 24 && Number(minutes) < 60
    ? { value: time }
    : { errorMessage: TIME_FORMAT_MESSAGE };
}

/** Accepts a comma or a point as the decimal mark. Returns null for empty text. */
export function parseDecimal(text, { maxValue, maxDecimalCount }) {
  const numberText = toComparisonKey(text);
  if (numberText === '') {
    return { value: null };
  }
  if (numberText.startsWith('-')) {
    return { errorMessage: 'Der Wert darf nicht negativ sein' };
  }
  if (AMBIGUOUS_NUMBER_PATTERN.test(numberText)) {
    const integerText = numberText.replace('.', '');
    const decimalText = formatNumber(Number(numberText));
    return {
      errorMessage: `Nicht eindeutig: ${integerText} oder ${decimalText} eingeben`,
    };
  }
  const ungroupedText = GROUPED_NUMBER_PATTERN.test(numberText)
    ? numberText.replace(/[. ]/g, '')
    : numberText;
  if (!DECIMAL_NUMBER_PATTERN.test(ungroupedText)) {
    return { errorMessage: 'Als Zahl eingeben, z. B. 12,5' };
  }
  const value = Number(ungroupedText.replace(',', '.'));
  if (value > maxValue) {
    return { errorMessage: `Höchstens ${formatNumber(maxValue)}` };
  }
  if (Number(value.toFixed(maxDecimalCount)) !== value) {
    return {
      errorMessage: `Höchstens ${formatCount(maxDecimalCount, 'Nachkommastelle', 'Nachkommastellen')}`,
    };
  }
  return { value };
}

/** Accepts "45", "45 Min." and "0:45". Returns 0 for empty text. */
export function parseMinutes(text, { maxMinutes }) {
  if (text.trim() === '') {
    return { value: 0 };
  }
  const minutesText = toComparisonKey(text).replace(/ ?min(\.|uten)?$/, '');
  if (!/^(\d+|\d+:[0-5]\d)$/.test(minutesText)) {
    return { errorMessage: 'In ganzen Minuten eingeben, z. B. 30' };
  }
  const value = minutesText.includes(':')
    ? toMinutesOfDay(minutesText)
    : Number(minutesText);
  return value > maxMinutes
    ? { errorMessage: `Höchstens ${maxMinutes} Minuten` }
    : { value };
}
