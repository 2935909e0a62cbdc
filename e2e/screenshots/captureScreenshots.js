import { mkdirSync, readdirSync, rmSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { connectDemoBackend } from "@fyraften/dev/backend/connectDemoBackend.js";
import { runWithStack } from "@fyraften/dev/cli/runWithStack.js";
import { OUTPUT_DIRECTORY } from "@fyraften/dev/cli/startProcess.js";
import { chromium } from "@playwright/test";
import { BROWSER_LAUNCH_OPTIONS } from "../support/browserOptions.js";
import buildPreviewBundle from "../support/buildPreviewBundle.js";
import { runScene } from "./runScene.js";
import { writeContactSheets } from "./writeContactSheets.js";

const SCREENSHOT_INSTANT = "2027-01-15T22:10+01:00";
const WORKER_COUNT = 3;
const SCENE_DIRECTORY = join(import.meta.dirname, "scenes");

const { values, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    "photo-directory": { type: "string" },
    // Uses the stack of a running `npm run dev` instead of starting one.
    attach: { type: "boolean" },
    // Captures light at 390x844 only.
    quick: { type: "boolean" }
  }
});

if (values.attach) process.exit(await captureScenes());
await runWithStack(
  {
    now: SCREENSHOT_INSTANT,
    hasExpo: true,
    isHeadless: true,
    photoDirectory: values["photo-directory"]
  },
  captureScenes
);

async function captureScenes() {
  await buildPreviewBundle();
  const backend = await connectDemoBackend();
  const browser = await chromium.launch(BROWSER_LAUNCH_OPTIONS);
  let failureCount = 0;

  const pendingScenes = await loadScenes();

  async function captureScene({ name, scene }) {
    const outputDirectory = join(OUTPUT_DIRECTORY, "screenshots", name);
    rmSync(outputDirectory, { recursive: true, force: true });
    mkdirSync(outputDirectory, { recursive: true });
    const { captures, problems } = await runScene({
      scene,
      browser,
      backend,
      outputDirectory,
      isQuick: values.quick
    });
    for (const path of await writeContactSheets(captures, outputDirectory)) console.log(path);
    for (const problem of problems) console.error(`${name}: ${problem}`);
    failureCount += problems.length;
  }

  async function runWorker() {
    while (pendingScenes.length > 0) await captureScene(pendingScenes.shift());
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  await browser.close();
  return failureCount > 0 ? 1 : 0;
}

// A scene is an export of a file in scenes/, named "<file>.<export>" and selected by that prefix.
async function loadScenes() {
  const scenes = [];
  for (const fileName of readdirSync(SCENE_DIRECTORY)) {
    const prefix = fileName.replace(".js", "");
    if (
      namePatterns.length > 0 &&
      !namePatterns.some((pattern) => pattern.split(".")[0] === prefix)
    )
      continue;
    for (const [exportName, scene] of Object.entries(
      await import(join(SCENE_DIRECTORY, fileName))
    )) {
      scenes.push({ name: `${prefix}.${exportName}`, scene });
    }
  }
  return scenes.filter(
    ({ name }) =>
      namePatterns.length === 0 || namePatterns.some((pattern) => name.startsWith(pattern))
  );
}
