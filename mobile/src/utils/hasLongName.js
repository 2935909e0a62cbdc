const MAX_SHORT_NAME_LENGTH = 28;

/** Says whether `fullName` needs smaller type, or a line of its own. */
export function hasLongName({ fullName }) {
  return fullName.length > MAX_SHORT_NAME_LENGTH;
}
