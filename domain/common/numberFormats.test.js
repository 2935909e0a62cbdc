import assert from "node:assert/strict";
import { test } from "node:test";
import { formatDkk, formatInteger } from "./numberFormats.js";

test("an integer's digits are grouped in threes", () => {
  assert.deepEqual([999, 1204, 1_000_000].map(formatInteger), ["999", "1,204", "1,000,000"]);
});

test("an amount shows øre only when it has some", () => {
  assert.deepEqual([2415, 1249.5].map(formatDkk), ["2,415 kr", "1,249.50 kr"]);
});
