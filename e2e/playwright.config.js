import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { BROWSER_LAUNCH_OPTIONS } from "./support/browserOptions.js";

export default defineConfig({
  testDir: "journeys",
  outputDir: "../output/journeys",
  globalSetup: "./support/buildPreviewBundle.js",
  workers: Math.min(availableParallelism(), 3),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    launchOptions: BROWSER_LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: "only-on-failure"
  }
});
