import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const ROOT_DIRECTORY = join(import.meta.dirname, "..");
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, "mobile/dist");
const PLATFORMS = ["ios", "android"];
// The bundle's code does not depend on these values; app.config.js only requires that they are set.
const EXPORT_ENVIRONMENT = {
  FIREBASE_API_KEY: "unused",
  FIREBASE_APP_ID: "unused",
  FIREBASE_PROJECT_ID: "unused",
  BUGSNAG_API_KEY: "unused",
  CONTACT_EMAIL: "unused",
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: "1"
};

/** Exports the production Hermes bundles. Returns each with its size and source map. */
export function exportBundles() {
  execFileSync("npx", ["expo", "export", "--source-maps", "--output-dir", "dist"], {
    cwd: join(ROOT_DIRECTORY, "mobile"),
    env: { ...process.env, ...EXPORT_ENVIRONMENT },
    encoding: "utf8"
  });

  return PLATFORMS.map((platform) => {
    const directory = join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
    const bundlePath = join(
      directory,
      readdirSync(directory).find((name) => name.endsWith(".hbc"))
    );
    return {
      platform,
      bundlePath,
      byteCount: statSync(bundlePath).size,
      sourceMap: JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"))
    };
  });
}
