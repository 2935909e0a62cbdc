import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";
import { LOOPBACK_HOST } from "../devSettings.js";

const INSTALL_HINTS = {
  java: "Java 17 or newer",
  firebase: "the Firebase CLI (npm install -g firebase-tools@14)"
};

/** An error whose message is the whole explanation, so the CLI prints no stack trace. */
export class SetupError extends Error {}

export async function checkPrerequisites(ports) {
  for (const [command, hint] of Object.entries(INSTALL_HINTS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new SetupError(`"${command}" is not on PATH: install ${hint}.`);
    }
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      throw new SetupError(`Port ${port} (${name}) is in use: stop the process that holds it.`);
    }
  }
}

export function findChromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"]
      .map((command) => which.sync(command, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new SetupError('"chromium" is not on PATH: install it or set CHROMIUM_PATH.');
  return path;
}

async function isPortFree(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, "listening");
  } catch {
    return false;
  }
  await once(server.close(), "close");
  return true;
}
