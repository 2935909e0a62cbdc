import assert from "node:assert/strict";

/** Asserts that `promise` rejects with `reason` and with every entry of `expectedDetails`. */
export function assertRefusal(promise, reason, expectedDetails = {}) {
  return assert.rejects(promise, (error) => {
    assert.ok(error.details, error);
    assert.deepEqual(error.details, { ...error.details, reason, ...expectedDetails });
    return true;
  });
}
