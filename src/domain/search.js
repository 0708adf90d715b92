import { toComparisonKey } from './text';

const UMLAUT_DIGRAPHS = { ä: 'ae', ö: 'oe', ü: 'ue' };
// Characters that Unicode decomposition does not reduce to ASCII.
const ASCII_EQUIVALENTS = { ł: 'l', ø: 'o', đ: 'd', '’': "'" };

function removeDiacritics(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđ’]/g, character => ASCII_EQUIVALENTS[character]);
}

/** Returns the distinct folded spellings: "Müller" gives "muller" and "mueller". */
function getSpellings(text) {
  const key = toComparisonKey(text);
  const keyWithDigraphs = key.replace(
    /[äöü]/g,
    umlaut => UMLAUT_DIGRAPHS[umlaut],
  );
  return [...new Set([key, keyWithDigraphs])].map(removeDiacritics);
}

export function buildSearchText(texts) {
  return texts.flatMap(getSpellings).join(' ');
}

/** Returns the spellings of each word. A match contains one spelling of every word. */
export function parseSearchTerms(searchQuery) {
  return toComparisonKey(searchQuery)
    .split(' ')
    .filter(Boolean)
    .map(getSpellings);
}

export function filterBySearchQuery(items, searchQuery, getTexts) {
  const searchTerms = parseSearchTerms(searchQuery);
  if (searchTerms.length === 0) {
    return items;
  }
  return items.filter(item => {
    const searchText = buildSearchText(getTexts(item));
    return searchTerms.every(spellings =>
      spellings.some(spelling => searchText.includes(spelling)),
    );
  });
}

export function filterClients(clients, searchQuery) {
  return filterBySearchQuery(clients, searchQuery, ({ name, contact }) => [
    name,
    contact,
  ]);
}
