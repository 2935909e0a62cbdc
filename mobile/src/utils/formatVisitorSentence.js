import { getFirstName } from "./getFirstName";

const MAX_NAME_COUNT = 3;

/** Returns, for example, "Jonas, Amina and 2 other friends have been here". */
export function formatVisitorSentence(fullNames) {
  const names = fullNames.map(getFirstName);
  if (names.length === 1) return `${names[0]} has been here`;

  const leadingNames = names.slice(0, Math.min(names.length, MAX_NAME_COUNT) - 1);
  const otherCount = names.length - leadingNames.length;
  const ending = otherCount === 1 ? names.at(-1) : `${otherCount} other friends`;
  return `${leadingNames.join(", ")} and ${ending} have been here`;
}
