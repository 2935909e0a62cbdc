import { findChromiumPath } from "@fyraften/dev/cli/checkPrerequisites.js";

export const BROWSER_LAUNCH_OPTIONS = {
  executablePath: findChromiumPath(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--disable-gpu",
    // After a failed connection, Firestore's web build probes a Google host.
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
    "--use-fake-device-for-media-stream"
  ]
};
