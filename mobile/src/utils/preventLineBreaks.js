const NO_BREAK_SPACE = "\u00A0";
const WORD_JOINER = "\u2060";

/** Keeps each distance, time range and member number in `text` on one line. For display only. */
export function preventLineBreaks(text) {
  return text
    .replace(/(\d) (k?m)\b/g, `$1${NO_BREAK_SPACE}$2`)
    .replace(/(\d–|\bM-)(\d)/g, `$1${WORD_JOINER}$2`);
}
