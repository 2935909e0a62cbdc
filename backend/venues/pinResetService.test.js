import assert from "node:assert/strict";
import test from "node:test";
import { addColleague, createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { DAY_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { hashPin } from "./hashPin.js";

async function setUpVenue(t) {
  const backend = createTestBackend(t);
  const venue = await createVenue(backend);
  const { venueId, staff } = venue;
  return {
    backend,
    venue,
    resetPin: (pin) => backend.call("resetPin", staff, { venueId, pin }),
    isValidPin: async (pin) => (await backend.call("verifyPin", staff, { venueId, pin })).isValid
  };
}

test("after a reset only the new PIN is valid", async (t) => {
  const { venue, resetPin, isValidPin } = await setUpVenue(t);

  await resetPin("0042");

  assert.deepEqual([await isValidPin("0042"), await isValidPin(venue.pin)], [true, false]);
});

test("a weak PIN is refused beside its field", async (t) => {
  const { resetPin } = await setUpVenue(t);

  await assertRefusal(resetPin("1234"), "invalid_input", { field: "pin" });
});

test("a replaced PIN's hash is dropped after 7 days", async (t) => {
  const { backend, venue, resetPin } = await setUpVenue(t);
  await resetPin("0042");
  backend.clock.setNow(new Date(backend.clock.getNow().getTime() + 8 * DAY_MS));

  await resetPin("8305");

  const { previousPins } = await backend.database.get(`venueSecrets/${venue.venueId}`);
  assert.deepEqual(
    previousPins.map(({ pinHash }) => pinHash),
    [hashPin(backend.getHmacSecret(), venue.venueId, "0042")]
  );
});

test("the PIN that a removed colleague knows cannot be chosen as the new one", async (t) => {
  const { backend, venue, resetPin } = await setUpVenue(t);
  const { userId } = await addColleague(backend, venue);
  await backend.call("removeStaff", venue.staff, { venueId: venue.venueId, staffUserId: userId });

  await assertRefusal(resetPin(venue.pin), "invalid_input", { field: "pin" });
});
