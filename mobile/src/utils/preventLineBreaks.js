const NO_BREAK_SPACE = "\u00A0";
const WORD_JOINER = "\u2060";

/** Keeps each distance, capacity, time range and member number in `text` on one line. */
export function preventLineBreaks(text) {
  return text
    .replace(/\d (k?m|places? left)\b/g, (phrase) => phrase.replace(/ /g, NO_BREAK_SPACE))
    .replace(/(\d–|\bM-)(\d)/g, `$1${WORD_JOINER}$2`);
}
