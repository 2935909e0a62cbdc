import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const UNIFORM_TYPE_IDS = {
  "application/json": "public.json",
  "text/calendar": "com.apple.ical.ics",
  "text/csv": "public.comma-separated-values-text"
};

export const fileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(getShareDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
  }
};

/** A receiving app can read a file after the sheet has closed, so files stay until sign-out. */
export function deleteSharedFiles() {
  const directory = getShareDirectory();
  if (directory.exists) directory.delete();
}

function getShareDirectory() {
  return new Directory(Paths.cache, "shared-files");
}
