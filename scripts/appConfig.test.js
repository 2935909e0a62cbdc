import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { parseEnv } from "node:util";
import createAppConfig from "../mobile/app.config.js";

const exampleNames = Object.keys(
  parseEnv(readFileSync(new URL("../mobile/.env.example", import.meta.url), "utf8"))
);
const requiredNames = exampleNames.filter((name) => name !== "EAS_PROJECT_ID");

function setVariables(names) {
  for (const name of exampleNames) process.env[name] = names.includes(name) ? "value" : "";
}

for (const missingName of requiredNames) {
  test(`a build without ${missingName} fails with that name`, () => {
    setVariables(requiredNames.filter((name) => name !== missingName));

    assert.throws(createAppConfig, new RegExp(missingName));
  });
}

test("the variables of .env.example are enough for a build", () => {
  setVariables(requiredNames);

  assert.equal(createAppConfig().extra.firebase.projectId, "value");
});
