import assert from "node:assert/strict";
import { test } from "node:test";
import { getCopenhagenDate, isOfferLive } from "@fyraften/domain";
import { DEMO_VENUES } from "./demoVenues.js";
import { planRedemptions } from "./planRedemptions.js";

const now = new Date("2027-01-15T20:00+01:00");
const members = Array.from({ length: 30 }, (_, index) => ({ userId: `member-${index}` }));
const venues = DEMO_VENUES.map((venue) => ({
  ...venue,
  active: true,
  offers: venue.offers.map((offer) => ({ ...offer, offerId: `${venue.name}/${offer.title}` }))
}));
const visits = planRedemptions({ members, venues, now });
const frejaVisits = visits.filter(({ member }) => member === members[0]);

test("every demo visit lies in the past, while its offer was live", () => {
  const invalidVisits = visits.filter(
    ({ offer, venue, redeemedAt }) => redeemedAt >= now || !isOfferLive(offer, venue, redeemedAt)
  );

  assert.deepEqual(invalidVisits, []);
});

test("the member login has about 30 visits", () => {
  assert.ok(Math.abs(frejaVisits.length - 30) <= 5, `visit count is ${frejaVisits.length}`);
});

test("the member login has no visit today", () => {
  const dates = frejaVisits.map(({ redeemedAt }) => getCopenhagenDate(redeemedAt));

  assert.equal(dates.includes(getCopenhagenDate(now)), false);
});
