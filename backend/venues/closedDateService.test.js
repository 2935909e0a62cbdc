import assert from "node:assert/strict";
import test from "node:test";
import { createOffer } from "@fyraften/dev/fixtures/offerFixtures.js";
import { WEEKDAYS_FROM_MONDAY, isOfferLive } from "@fyraften/domain";
import { assertRefusal } from "../tests/assertRefusal.js";
import { createVenueScenario } from "../tests/createVenueScenario.js";

async function createNightScenario(t, venueFields) {
  const scenario = await createVenueScenario(t, { ...venueFields, now: "2027-01-16T01:00+01:00" });
  return {
    ...scenario,
    closeDates: (fromDate, toDate = fromDate) =>
      scenario.callAsStaff("setClosedDates", { fromDate, toDate, isClosed: true })
  };
}

test("a daily 22:00-02:00 offer closed on 24 December is live on the 24th at 01:00, not on the 25th", async (t) => {
  const { backend, venue, closeDates, getCatalogVenue } = await createNightScenario(t);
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
  const { closeDates, getCatalogVenue } = await createNightScenario(t);

  await closeDates("2027-01-15");

  assert.deepEqual((await getCatalogVenue()).closedDates, ["2027-01-15"]);
});

test("a change drops the closed dates before yesterday", async (t) => {
  const { closeDates, getCatalogVenue } = await createNightScenario(t, {
    closedDates: ["2027-01-01"]
  });

  await closeDates("2027-01-15");

  assert.deepEqual((await getCatalogVenue()).closedDates, ["2027-01-15"]);
});

test("a past, impossible, reversed or distant range is refused with the field named", async (t) => {
  const { closeDates } = await createNightScenario(t);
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
