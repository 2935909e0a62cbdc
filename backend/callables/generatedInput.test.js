import assert from "node:assert/strict";
import { test } from "node:test";
import { REASONS } from "@fyraften/domain";
import fc from "fast-check";
import * as v from "valibot";
import { createTestBackend } from "../tests/createTestBackend.js";
import { createValidInputs } from "../tests/createValidInputs.js";
import { CALLABLE_DEFINITIONS } from "./callableDefinitions.js";

const BAD_VALUES = [
  undefined,
  null,
  "",
  " ",
  "a/b",
  "../users/x",
  "__id__",
  "x".repeat(100_000),
  "\u0000",
  "a\ud800",
  -1,
  1.5,
  1e308,
  true,
  [],
  [[]],
  [null],
  {}
];
const badValues = fc.oneof(fc.constantFrom(...BAD_VALUES), fc.jsonValue({ maxDepth: 2 }));

function generateBadInputs(validInput) {
  const changes = fc.tuple(fc.constantFrom("unknownField", ...Object.keys(validInput)), badValues);
  return fc.oneof(
    { weight: 1, arbitrary: badValues },
    { weight: 8, arbitrary: changes.map(([field, value]) => ({ ...validInput, [field]: value })) }
  );
}

test("every callable answers generated input with a result or a refusal", async (t) => {
  const backend = createTestBackend(t);
  const { caller, inputs } = await createValidInputs(backend);
  // requestDeletion closes the caller's account, so it runs last.
  const { requestDeletion, ...otherInputs } = inputs;

  for (const [name, validInput] of Object.entries({ ...otherInputs, requestDeletion })) {
    const property = fc.asyncProperty(generateBadInputs(validInput), async (input) => {
      await backend.call(name, caller, input).catch((error) => {
        assert.ok(error.details?.reason in REASONS, `${name} threw ${error.stack}`);
      });
    });
    await fc.assert(property, {
      seed: 1,
      numRuns: 3 + 3 * Object.keys(validInput).length,
      endOnFailure: true
    });
  }
});

test("no schema throws, whichever field holds a bad value", async (t) => {
  const { inputs } = await createValidInputs(createTestBackend(t));

  for (const [name, { schema }] of Object.entries(CALLABLE_DEFINITIONS)) {
    const property = fc.property(generateBadInputs(inputs[name]), (input) => {
      assert.doesNotThrow(() => v.safeParse(schema, input), name);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  }
});

test("every callable that is not public refuses a signed-out caller", async (t) => {
  const backend = createTestBackend(t);

  for (const [name, { isPublic }] of Object.entries(CALLABLE_DEFINITIONS)) {
    if (!isPublic)
      await assert.rejects(backend.call(name, null), { code: "unauthenticated" }, name);
  }
});
