import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { after, test } from "node:test";
import { createTestBackend } from "../backend/tests/createTestBackend.js";
import { stageBackend } from "./stageBackend.js";

const WORKSPACE_MODULES = join(import.meta.dirname, "../node_modules");
const LIST_ENDPOINTS_SCRIPT = `
  const functions = await import("./index.js");
  const entries = Object.entries(functions).map(([name, { __endpoint }]) => [name, __endpoint]);
  console.log(JSON.stringify(Object.fromEntries(entries)));`;

const directory = mkdtempSync(join(tmpdir(), "fyraften-staged-"));
after(() => rmSync(directory, { recursive: true }));
installDependencies(stageBackend(directory));
const endpoints = JSON.parse(
  execFileSync(process.execPath, ["--input-type=module", "--eval", LIST_ENDPOINTS_SCRIPT], {
    cwd: directory,
    env: { GCLOUD_PROJECT: "demo-staged", METADATA_SERVER_DETECTION: "none" }
  })
);

// Links only the declared dependencies, so an undeclared import fails as it would after a deploy.
function installDependencies({ dependencies, domainTarballPath }) {
  for (const [name, version] of Object.entries(dependencies)) {
    const path = join(directory, "node_modules", name);
    const isTarball = version.startsWith("file:");
    mkdirSync(isTarball ? path : dirname(path), { recursive: true });
    if (isTarball)
      execFileSync("tar", ["-xzf", domainTarballPath, "-C", path, "--strip-components=1"]);
    else symlinkSync(join(WORKSPACE_MODULES, name), path);
  }
}

test("the staged backend loads outside the workspace and exports every function", (t) => {
  const expectedNames = Object.keys(createTestBackend(t).functions);

  assert.deepEqual(Object.keys(endpoints).sort(), expectedNames.sort());
});

test("every staged function runs in europe-west1", () => {
  const regions = new Set(Object.values(endpoints).flatMap(({ region }) => region));

  assert.deepEqual([...regions], ["europe-west1"]);
});

test("the staged backend holds no test file", () => {
  const paths = readdirSync(join(directory, "privacy")).concat(readdirSync(directory));

  assert.deepEqual(
    paths.filter((path) => /^tests$|\.test\.js$/.test(path)),
    []
  );
});
