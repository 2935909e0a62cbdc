import { MINUTE_MS } from "@fyraften/domain";
import { connectDemoBackend } from "./connectDemoBackend.js";

/** Runs the sweep every minute until the process exits, because the emulator runs no schedule. */
export async function startSweepSchedule() {
  const { functions } = await connectDemoBackend();
  setInterval(() => functions.runSweep.run(), MINUTE_MS);
}
