import { LOOPBACK_HOST, PORTS } from "../devSettings.js";

/** Runs `callback` with the Functions emulator's Firestore triggers turned off, for a bulk load. */
export async function runWithoutTriggers(callback) {
  await sendHubCommand("disableBackgroundTriggers");
  try {
    return await callback();
  } finally {
    await sendHubCommand("enableBackgroundTriggers");
  }
}

async function sendHubCommand(command) {
  const url = `http://${LOOPBACK_HOST}:${PORTS.emulatorHub}/functions/${command}`;
  const response = await fetch(url, { method: "PUT" });
  if (!response.ok) throw new Error(`${command} failed with HTTP status ${response.status}`);
}
