import assert from "node:assert/strict";
import test from "node:test";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { createVenue } from "@fyraften/dev/fixtures/venueFixtures.js";
import { WEEKDAYS_FROM_MONDAY, isOfferLive } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createTestBackend } from "../tests/createTestBackend.js";

async function setUpVenue(t, venueFields) {
  const backend = createTestBackend(t, { now: "2027-01-16T01:00+01:00" });
  const venue = await createVenue(backend, venueFields);
  const { venueId, staff } = venue;
  return {
    backend,
    venue,
    getCatalogVenue: () => backend.database.get(`catalogVenues/${venueId}`),
    closeDates: (fromDate, toDate = fromDate) =>
      backend.call("setClosedDates", staff, { venueId, fromDate, toDate, isClosed: true })
  };
}

test("a daily 22:00-02:00 offer closed on 24 December is live on the 24th at 01:00, not on the 25th", async (t) => {
  const { backend, venue, closeDates, getCatalogVenue } = await setUpVenue(t);
  const schedules = WEEKDAYS_FROM_MONDAY.map((weekday) => ({
    weekday,
    startTime: "22:00",
    endTime: "02:00"
  }));
  await createOffer(backend, venue, { schedules });

  await closeDates("2027-12-24");

  const catalogVenue = await getCatalogVenue();
  const isLiveAt = (instant) =>
    isOfferLive(catalogVenue.offers[0], catalogVenue, new Date(instant));
  assert.equal(isLiveAt("2027-12-24T01:00+01:00"), true);
  assert.equal(isLiveAt("2027-12-25T01:00+01:00"), false);
});

test("at 01:00 yesterday can be closed", async (t) => {
  const { closeDates, getCatalogVenue } = await setUpVenue(t);

  await closeDates("2027-01-15");

  assert.deepEqual((await getCatalogVenue()).closedDates, ["2027-01-15"]);
});

test("a change drops the closed dates before yesterday", async (t) => {
  const { closeDates, getCatalogVenue } = await setUpVenue(t, { closedDates: ["2027-01-01"] });

  await closeDates("2027-01-15");

  assert.deepEqual((await getCatalogVenue()).closedDates, ["2027-01-15"]);
});

test("a past, impossible, reversed or distant range is refused with the field named", async (t) => {
  const { closeDates } = await setUpVenue(t);
  const cases = [
    ["fromDate", "2027-01-14", "2027-01-20"],
    ["fromDate", "2027-02-30", "2027-03-01"],
    ["toDate", "2027-02-02", "2027-02-01"],
    ["toDate", "2027-02-01", "2028-02-01"]
  ];

  for (const [field, fromDate, toDate] of cases) {
    await assertRefusal(closeDates(fromDate, toDate), "invalid_input", { field });
  }
});
