import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { getRedemptionReference } from "./redemptionReference.js";

test("a reference is two groups of three characters that cannot be misread", () => {
  fc.assert(
    fc.property(fc.uuid(), (clientId) => {
      assert.match(
        getRedemptionReference(clientId),
        /^[2-9A-HJKMNP-TV-Z]{3}-[2-9A-HJKMNP-TV-Z]{3}$/
      );
    }),
    { seed: 2027 }
  );
});

test("2,000 client ids give 2,000 references", () => {
  const clientIds = [...new Set(fc.sample(fc.noBias(fc.uuid()), { numRuns: 2000, seed: 2027 }))];

  assert.equal(new Set(clientIds.map(getRedemptionReference)).size, 2000);
});
