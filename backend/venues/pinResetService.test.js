import assert from "node:assert/strict";
import test from "node:test";
import { addColleague } from "@fyraften/dev/fixtures/venueFixtures.js";
import { DAY_MS } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createVenueScenario } from "../tests/createVenueScenario.js";
import { hashPin } from "./hashPin.js";

async function createPinScenario(t) {
  const { callAsStaff, ...scenario } = await createVenueScenario(t);
  return {
    ...scenario,
    resetPin: (pin) => callAsStaff("resetPin", { pin }),
    isValidPin: async (pin) => (await callAsStaff("verifyPin", { pin })).isValid
  };
}

test("after a reset only the new PIN is valid", async (t) => {
  const { venue, resetPin, isValidPin } = await createPinScenario(t);

  await resetPin("0042");

  assert.deepEqual([await isValidPin("0042"), await isValidPin(venue.pin)], [true, false]);
});

test("a weak PIN is refused beside its field", async (t) => {
  const { resetPin } = await createPinScenario(t);

  await assertRefusal(resetPin("1234"), "invalid_input", { field: "pin" });
});

test("a replaced PIN's hash is dropped after 7 days", async (t) => {
  const { backend, venue, resetPin } = await createPinScenario(t);
  await resetPin("0042");
  backend.clock.advance(8 * DAY_MS);

  await resetPin("8305");

  const { previousPins } = await backend.database.get(`venueSecrets/${venue.venueId}`);
  assert.deepEqual(
    previousPins.map(({ pinHash }) => pinHash),
    [hashPin(backend.getHmacSecret(), venue.venueId, "0042")]
  );
});

test("the PIN that a removed colleague knows cannot be chosen as the new one", async (t) => {
  const { backend, venue, resetPin } = await createPinScenario(t);
  const { userId } = await addColleague(backend, venue);
  await backend.call("removeStaff", venue.staff, { venueId: venue.venueId, staffUserId: userId });

  await assertRefusal(resetPin(venue.pin), "invalid_input", { field: "pin" });
});
