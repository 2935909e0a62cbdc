import { rmSync } from "node:fs";
import { FILE_STORE_DIRECTORY } from "../backend/createDevDependencies.js";
import { loadDemoData } from "../demoData/loadDemoData.js";
import { PORTS } from "../devSettings.js";
import { startInbox } from "../inbox/startInbox.js";
import { checkPrerequisites, SetupError } from "./checkPrerequisites.js";
import { startEmulators } from "./startEmulators.js";
import { startExpo } from "./startExpo.js";

/**
 * Starts the inbox, the emulators with demo data and, with `hasExpo`, the Expo server. Then runs
 * `callback`, stops everything and exits with the code that `callback` returned.
 */
export async function runWithStack(options, callback) {
  const parts = [];
  const interrupted = new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => resolve(130));
  });

  async function startAndRun() {
    await startParts(options, parts);
    return Promise.race([callback(), ...parts.map((part) => part.exited).filter(Boolean)]);
  }

  let exitCode = 1;
  try {
    exitCode = await Promise.race([startAndRun(), interrupted]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
  }
  await Promise.all(parts.map((part) => part.stop()));
  process.exit(exitCode);
}

async function startParts({ now, hasExpo, isLan = false, isHeadless, photoDirectory }, parts) {
  const clockOffsetMs = now ? Date.parse(now) - Date.now() : 0;
  if (Number.isNaN(clockOffsetMs)) {
    throw new SetupError(
      `--now must be an ISO instant such as 2027-01-15T22:41+01:00, got "${now}".`
    );
  }
  const { preview: _previewPort, ...backendPorts } = PORTS;
  await checkPrerequisites(hasExpo ? PORTS : backendPorts);
  rmSync(FILE_STORE_DIRECTORY, { recursive: true, force: true });

  parts.push(await startInbox({ clockOffsetMs }));
  parts.push(startEmulators({ clockOffsetMs, isLan }));
  if (hasExpo) parts.push(startExpo({ clockOffsetMs, isLan, isHeadless }));
  await Promise.all(parts.map((part) => part.ready));
  await loadDemoData({ photoDirectory });
}
