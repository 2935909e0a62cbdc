import { createDevClock } from "../createDevClock.js";
import { INBOX_URL, PROJECT_ID } from "../devSettings.js";
import { createLocalBackend } from "./createLocalBackend.js";

/** Returns a local backend on the running demo project, with the Functions emulator's clock. */
export async function connectDemoBackend() {
  const { clockOffsetMs } = await (await fetch(`${INBOX_URL}/clock`)).json();
  const backend = createLocalBackend({
    projectId: PROJECT_ID,
    clock: createDevClock(clockOffsetMs)
  });
  return { ...backend, clockOffsetMs };
}
