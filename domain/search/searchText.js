const LETTER_REPLACEMENTS = {
  ø: "o",
  æ: "a",
  œ: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ß: "ss",
  ı: "i"
};
const MAX_TOKEN_LENGTH = 12;

/**
 * Folds case, accents and punctuation, so that "Søren", "soren" and "soeren" are equal.
 * The digraphs that replace a Nordic letter on a foreign keyboard fold to the same vowel.
 */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/[\u0300-\u036f]|['’`´]/g, "")
    .replace(/[øæœłđðþßı]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/a[ae]+|oe+|ue+/g, (digraph) => digraph[0])
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

export function getSearchWords(text) {
  return normalizeSearchText(text).split(" ").filter(Boolean);
}

/** Returns the prefixes of `word`, shortest first, of up to `maxLength` code points. */
export function getPrefixes(word, maxLength) {
  const letters = [...word].slice(0, maxLength);
  return letters.map((_, index) => letters.slice(0, index + 1).join(""));
}

/** Returns every word prefix of `text`, stored on a document for an array-contains query. */
export function getSearchTokens(text) {
  const tokens = getSearchWords(text).flatMap((word) => getPrefixes(word, MAX_TOKEN_LENGTH));
  return [...new Set(tokens)];
}

/** Returns the token with which to query documents that store getSearchTokens. */
export function getQueryToken(query) {
  const [longestWord = ""] = getSearchWords(query).sort((a, b) => b.length - a.length);
  return [...longestWord].slice(0, MAX_TOKEN_LENGTH).join("");
}

/** Returns whether each word of `query` starts some word of `text`. */
export function matchesSearchQuery(text, query) {
  const textWords = getSearchWords(text);
  return getSearchWords(query).every((queryWord) =>
    textWords.some((word) => word.startsWith(queryWord))
  );
}
