const ZERO_WIDTH_SPACE = "\u200B";
const MAX_UNBROKEN_LENGTH = 20;

/**
 * Lets each long e-mail address in `text` wrap before its "@" and the dots ahead of that, instead
 * of at whichever letter fills the line. For display only.
 */
export function addEmailLineBreaks(text) {
  if (!text.includes("@")) return text;
  return text.replace(/\S+/g, (word) =>
    word.length > MAX_UNBROKEN_LENGTH ? word.replace(/\.(?=.*@)|@/g, `${ZERO_WIDTH_SPACE}$&`) : word
  );
}
