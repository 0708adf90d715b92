import { toComparisonKey } from './text';

/** "K-0099" gives the stem "K-" and the digits "0099". At most 15 digits fit a number. */
export function splitJobNumber(jobNumber) {
  const [, stem, digits] = /^(.*?)(\d{0,15})$/.exec(jobNumber);
  return { stem, digits };
}

/** "K-0099" gives "K-0100". */
export function incrementJobNumber(jobNumber) {
  const { stem, digits } = splitJobNumber(jobNumber);
  return stem + String(Number(digits) + 1).padStart(digits.length, '0');
}

/** In 2027, "041/2027" gives "042/2027" and "41/27" gives "42/27". Other patterns give null. */
export function incrementBeforeYear(jobNumber, year) {
  const suffix = [`/${year}`, `-${year}`, `/${year.slice(2)}`].find(candidate =>
    jobNumber.endsWith(candidate),
  );
  if (!suffix) {
    return null;
  }
  const sequencePart = jobNumber.slice(0, -suffix.length);
  return /\d$/.test(sequencePart) && !sequencePart.endsWith(year)
    ? incrementJobNumber(sequencePart) + suffix
    : null;
}

/** Returns the number after the highest of `followUpJobNumbers`; the base is day 1. */
export function getFollowUpJobNumber(baseJobNumber, followUpJobNumbers) {
  const dayNumbers = followUpJobNumbers.map(jobNumber =>
    Number(splitJobNumber(jobNumber).digits),
  );
  return `${baseJobNumber}-${Math.max(1, ...dayNumbers) + 1}`;
}

/** Returns null once a follow-up has been renumbered out of its series. */
export function resolveBaseJobNumber({ jobNumber, baseJobNumber }) {
  const isInSeries =
    baseJobNumber !== null &&
    toComparisonKey(jobNumber).startsWith(`${toComparisonKey(baseJobNumber)}-`);
  return isInSeries ? baseJobNumber : null;
}
