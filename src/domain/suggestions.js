import { removeDuplicates } from './collections';
import { filterBySearchQuery } from './search';
import { toComparisonKey, toNameKey } from './text';
import { hasValidWorkingTime } from './workingTime';

export const MAX_SUGGESTION_COUNT = 8;

/** Keeps the first of the items whose text differs only in case or spacing. */
export function removeRepeatedTexts(items, getText) {
  return removeDuplicates(items, item => toComparisonKey(getText(item)));
}

/** Returns the first items that match `typedText`, other than one that it already spells out. */
export function narrowSuggestions(items, typedText, getText) {
  return filterBySearchQuery(items, typedText, item => [getText(item)])
    .filter(item => getText(item) !== typedText)
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns the first complete list of each history, without repeating the same workers. */
export function findLastWorkerEntryLists(histories) {
  const isComplete = entries =>
    entries.every(entry => entry.name && hasValidWorkingTime(entry));
  const lastLists = histories
    .map(lists => lists.find(isComplete))
    .filter(Boolean);
  return removeDuplicates(lastLists, entries =>
    entries
      .map(entry => toNameKey(entry.name))
      .sort()
      .join(),
  );
}
