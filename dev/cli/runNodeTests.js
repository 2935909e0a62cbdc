// Runs every node:test file in this process. `node --test` starts a process per file, and each one
// then loads and compiles firebase-admin again.
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { describe } from "node:test";
import { pathToFileURL } from "node:url";
import { ROOT_DIRECTORY } from "./startProcess.js";

// Their tests mostly wait for the emulators, and each has an emulator project of its own.
const CONCURRENT_DIRECTORIES = ["backend", "database"];
const CONCURRENT_FILE_COUNT = 6;
// Their tests block the event loop, which would stall the transactions of concurrent tests.
const SERIAL_DIRECTORIES = ["domain", "dev", "scripts"];

describe("serial", () => describeFiles(SERIAL_DIRECTORIES));
describe("concurrent", { concurrency: CONCURRENT_FILE_COUNT }, () =>
  describeFiles(CONCURRENT_DIRECTORIES)
);

function describeFiles(directories) {
  for (const path of directories.flatMap(listTestFiles)) {
    describe(path, { concurrency: 1 }, () => import(pathToFileURL(join(ROOT_DIRECTORY, path))));
  }
}

function listTestFiles(directory) {
  return readdirSync(join(ROOT_DIRECTORY, directory), { recursive: true })
    .filter((path) => path.endsWith(".test.js") && !path.includes("node_modules"))
    .map((path) => join(directory, path));
}
