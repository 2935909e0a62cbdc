export function formatMemberNumber(sequenceNumber) {
  return `M-${String(sequenceNumber).padStart(6, "0")}`;
}

/** Returns "M-000123" for "123", "m-123" or "M 000123", and null for any other text. */
export function parseMemberNumber(text) {
  const match = /^m?[\s\-–]*(\d{1,9})$/i.exec(text.trim());
  return match ? formatMemberNumber(Number(match[1])) : null;
}
