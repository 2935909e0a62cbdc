import { spawn } from "node:child_process";
import { once } from "node:events";
import { createWriteStream, mkdirSync } from "node:fs";
import { join } from "node:path";
import { SetupError } from "./checkPrerequisites.js";

export const ROOT_DIRECTORY = join(import.meta.dirname, "../..");
export const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, "output");

/**
 * Starts a long-running process whose output goes to output/logs/<name>.log. `ready` resolves when
 * the output matches `readyPattern`, and `exited` rejects when the process ends before `stop`.
 */
export function startProcess({ name, command, args, cwd = ROOT_DIRECTORY, env, readyPattern }) {
  mkdirSync(join(OUTPUT_DIRECTORY, "logs"), { recursive: true });
  const logPath = join(OUTPUT_DIRECTORY, "logs", `${name}.log`);
  const logStream = createWriteStream(logPath);
  // A separate process group gets one SIGINT, from stop(); a second would abort its clean-up.
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ["ignore", "pipe", "pipe"]
  });
  const exitEvent = once(child, "exit");
  const exited = exitEvent.then(([exitCode]) => {
    throw new SetupError(`${name} exited with code ${exitCode}: see ${logPath}.`);
  });

  const matched = new Promise((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on("data", (chunk) => {
        logStream.write(chunk);
        if (readyPattern.test(chunk)) resolve();
      });
    }
  });

  return {
    ready: Promise.race([matched, exited]),
    exited,
    async stop() {
      if (child.exitCode === null && child.signalCode === null) process.kill(-child.pid, "SIGINT");
      await exitEvent;
    }
  };
}
