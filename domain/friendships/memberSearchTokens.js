import {
  getPrefixes,
  getQueryToken,
  getSearchTokens,
  getSearchWords
} from "../search/searchText.js";

const MAX_PAIRED_WORD_COUNT = 6;
const MAX_PAIRED_PREFIX_LENGTH = 6;

/**
 * Returns each word prefix of `fullName`, and each pair of prefixes from two of its words. A query
 * matches one token only, and without pairs "hansen fre" would have to scan every Hansen.
 */
export function getMemberSearchTokens(fullName) {
  const prefixLists = getSearchWords(fullName)
    .slice(0, MAX_PAIRED_WORD_COUNT)
    .map(getPairedPrefixes);
  const pairTokens = prefixLists.flatMap((prefixes, index) => {
    const laterPrefixes = prefixLists.slice(index + 1).flat();
    return prefixes.flatMap((prefix) => laterPrefixes.map((later) => joinPair(prefix, later)));
  });
  return [...new Set([...getSearchTokens(fullName), ...pairTokens])];
}

/** Returns the most selective token of getMemberSearchTokens that `query` implies. */
export function getMemberQueryToken(query) {
  const words = getSearchWords(query).slice(0, MAX_PAIRED_WORD_COUNT);
  if (words.length < 2) return getQueryToken(query);
  const [first, second] = words.sort((a, b) => b.length - a.length).map(getPairedPrefixes);
  return joinPair(first.at(-1), second.at(-1));
}

function getPairedPrefixes(word) {
  return getPrefixes(word, MAX_PAIRED_PREFIX_LENGTH);
}

function joinPair(first, second) {
  return [first, second].sort().join(" ");
}
