import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { PORTS } from "../devSettings.js";
import { ROOT_DIRECTORY, startProcess } from "./startProcess.js";

export function startExpo({ clockOffsetMs, isLan, isHeadless }) {
  return startProcess({
    name: "expo",
    command: process.execPath,
    args: [
      fileURLToPath(import.meta.resolve("expo/bin/cli")),
      "start",
      "--go",
      "--port",
      PORTS.preview,
      isLan ? "--lan" : "--localhost"
    ],
    cwd: join(ROOT_DIRECTORY, "dev"),
    env: {
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_CLOCK_OFFSET_MS: String(clockOffsetMs),
      ...(isHeadless && { EXPO_UNSTABLE_HEADLESS: "1" })
    },
    readyPattern: /Waiting on/
  });
}
