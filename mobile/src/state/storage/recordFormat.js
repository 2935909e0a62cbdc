const FORMAT_VERSION = 1;

export function serializeRecord(value) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, value });
}

/** Returns the stored value, or null when `text` is missing, corrupt or of an unknown version. */
export function parseRecord(text) {
  try {
    const { formatVersion, value } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION ? value : null;
  } catch {
    return null;
  }
}
