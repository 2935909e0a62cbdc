const MAX_TEXT_LENGTH = 32;
const CURRENCY_PREFIX_PATTERN = /^(?:dkk|kr\.?)\s*/i;
// ",-" is the Danish mark for whole kroner.
const CURRENCY_SUFFIX_PATTERN = /(?:[.,][-–—])?\s*(?:dkk|kroner|kr\.?)?$/i;
// A separator followed by three digits groups thousands, because an amount has at most 2 decimals.
const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
const PLAIN_NUMBER_PATTERN = /^(\d+|(?=[.,]\d))(?:[.,](\d{0,2}))?$/;

/** Reads an amount in Danish or English notation, such as "1.250,50 kr". Returns null otherwise. */
export function parseDkkAmount(text) {
  if (!isShortText(text)) return null;
  return parseDecimal(
    text.trim().replace(CURRENCY_PREFIX_PATTERN, "").replace(CURRENCY_SUFFIX_PATTERN, "")
  );
}

/** Reads a percentage such as "12,5 %". Returns null for any other text. */
export function parsePercentage(text) {
  return isShortText(text) ? parseDecimal(text.trim().replace(/\s*%$/, "")) : null;
}

function isShortText(text) {
  return typeof text === "string" && text.trim().length <= MAX_TEXT_LENGTH;
}

function parseDecimal(text) {
  const groupedMatch = GROUPED_NUMBER_PATTERN.exec(text.replace(/\s/g, " "));
  if (groupedMatch) return joinDigits(groupedMatch[1].replace(/\D/g, ""), groupedMatch[3]);

  const plainMatch = PLAIN_NUMBER_PATTERN.exec(text);
  return plainMatch && joinDigits(plainMatch[1], plainMatch[2]);
}

function joinDigits(integerDigits, decimalDigits = "") {
  return Number(`0${integerDigits}.${decimalDigits}`);
}
