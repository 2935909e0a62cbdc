import { spawn } from "node:child_process";
import { once } from "node:events";
import { TEST_START_INSTANT } from "../devSettings.js";
import { runWithStack } from "./runWithStack.js";
import { ROOT_DIRECTORY } from "./startProcess.js";

const JEST_PATH = "node_modules/jest/bin/jest.js";
const SUITE_COMMANDS = {
  node: ["node", "--test-reporter=spec", "dev/cli/runNodeTests.js"],
  // React's development build allocates fast, so a larger young generation saves collections.
  screens: ["node", "--max-semi-space-size=128", JEST_PATH, "--config", "mobile/jest.config.js"],
  journeys: ["npx", "playwright", "test", "--config", "e2e/playwright.config.js"],
  indexes: ["node", "--test", "--test-reporter=spec", "database/tests/checkAppQueries.js"]
};

const requestedNames = process.argv.slice(2);
const suiteNames = requestedNames.length > 0 ? requestedNames : Object.keys(SUITE_COMMANDS);

await runWithStack(
  { now: TEST_START_INSTANT, hasExpo: suiteNames.includes("journeys"), isHeadless: true },
  async () => {
    const failedNames = [];
    for (const name of suiteNames) {
      const [command, ...args] = SUITE_COMMANDS[name];
      const [exitCode] = await once(
        spawn(command, args, { cwd: ROOT_DIRECTORY, stdio: "inherit" }),
        "exit"
      );
      if (exitCode !== 0) failedNames.push(name);
    }
    if (failedNames.length > 0) console.error(`Failed suites: ${failedNames.join(", ")}`);
    return failedNames.length > 0 ? 1 : 0;
  }
);
