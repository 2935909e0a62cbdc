import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const UNIFORM_TYPE_IDS = {
  "application/json": "public.json",
  "text/calendar": "com.apple.ical.ics",
  "text/csv": "public.comma-separated-values-text"
};

export const fileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
  }
};
