import { findChromiumPath } from "@fyraften/dev/cli/checkPrerequisites.js";

export const BROWSER_LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--disable-gpu",
    "--use-fake-device-for-media-stream"
  ]
};
