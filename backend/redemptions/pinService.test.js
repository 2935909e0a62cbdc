import assert from "node:assert/strict";
import { test } from "node:test";
import { createMember } from "@fyraften/dev/fixtures/accountFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

test("verifyPin tells staff whether a PIN is the venue's", async (t) => {
  const backend = createTestBackend(t);
  const { venueId, staff, pin } = await createVenue(backend);

  assert.deepEqual(await backend.call("verifyPin", staff, { venueId, pin }), { isValid: true });
  assert.deepEqual(await backend.call("verifyPin", staff, { venueId, pin: "0000" }), {
    isValid: false
  });
});

test("no PIN is valid at a venue that has not set one", async (t) => {
  const backend = createTestBackend(t);
  const { venueId, staff } = await createVenue(backend, { pin: null });

  assert.deepEqual(await backend.call("verifyPin", staff, { venueId, pin: "0000" }), {
    isValid: false
  });
});

test("a member cannot try PINs through verifyPin", async (t) => {
  const backend = createTestBackend(t);
  const { venueId, pin } = await createVenue(backend);

  await assertRefusal(
    backend.call("verifyPin", await createMember(backend), { venueId, pin }),
    "permission_denied"
  );
});
