import assert from "node:assert/strict";
import { test } from "node:test";
import { createRedeemableOffer } from "@fyraften/dev/fixtures/redemptionFixtures.js";
import { addPastRedemptions, addRefusedRedemption } from "@fyraften/dev/fixtures/reportFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";
import { exportRedemptionsCsv } from "./exportService.js";

const JANUARY = { fromDate: "2027-01-01", toDate: "2027-01-31" };

async function createVenueWithRows(backend, instants) {
  const parties = await createRedeemableOffer(backend);
  await addPastRedemptions(
    backend,
    instants.map((redeemedAt) => ({ ...parties, redeemedAt }))
  );
  return parties.venue;
}

function exportRange(backend, { venueId, staff }, range = JANUARY) {
  return backend.call("exportRedemptionsCsv", staff, { venueId, ...range });
}

function listRowTimes({ csv }) {
  return csv.match(/^\d{4}-\d\d-\d\d;\d\d:\d\d/gm) ?? [];
}

test("a range holds whole Copenhagen days, oldest row first", async (t) => {
  const backend = createTestBackend(t);
  const venue = await createVenueWithRows(backend, [
    "2027-02-01T00:00+01:00",
    "2027-01-31T23:30+01:00",
    "2027-01-01T00:00+01:00",
    "2026-12-31T23:59+01:00"
  ]);

  const file = await exportRange(backend, venue);

  assert.deepEqual(listRowTimes(file), ["2027-01-01;00:00", "2027-01-31;23:30"]);
});

test("another venue's rows are left out", async (t) => {
  const backend = createTestBackend(t);
  await createVenueWithRows(backend, ["2027-01-10T20:00+01:00"]);

  const file = await exportRange(backend, await createVenue(backend));

  assert.deepEqual(listRowTimes(file), []);
});

test("a refused offline entry is left out", async (t) => {
  const backend = createTestBackend(t);
  const parties = await createRedeemableOffer(backend);
  await addRefusedRedemption(backend, { ...parties, redeemedAt: "2027-01-10T20:00+01:00" });

  assert.deepEqual(listRowTimes(await exportRange(backend, parties.venue)), []);
});

test("the file is named after the venue and range, with no path characters", async (t) => {
  const backend = createTestBackend(t);
  const venue = await createVenue(backend, { name: "../Øl & Brød" });

  const { fileName } = await exportRange(backend, venue);

  assert.equal(fileName, "øl-brød-redemptions-2027-01-01-to-2027-01-31.csv");
});

test("a whole leap year can be exported", async (t) => {
  const backend = createTestBackend(t);
  const venue = await createVenueWithRows(backend, ["2024-12-31T20:00+01:00"]);

  const file = await exportRange(backend, venue, { fromDate: "2024-01-01", toDate: "2024-12-31" });

  assert.equal(listRowTimes(file).length, 1);
});

for (const [description, range] of [
  ["longer than a year", { fromDate: "2026-01-01", toDate: "2027-01-02" }],
  ["that ends before it starts", { fromDate: "2027-01-02", toDate: "2027-01-01" }]
]) {
  test(`a range ${description} is refused`, async (t) => {
    const backend = createTestBackend(t);
    const venue = await createVenue(backend);

    await assertRefusal(exportRange(backend, venue, range), "invalid_input", { field: "toDate" });
  });
}

test("a range with more rows than one response can hold is refused", async (t) => {
  const backend = createTestBackend(t);
  const { venueId } = await createVenueWithRows(backend, ["2027-01-10", "2027-01-11"]);

  await assert.rejects(
    exportRedemptionsCsv({ ...backend, input: { venueId, ...JANUARY }, maxRowCount: 1 }),
    { reason: "export_too_large" }
  );
});
