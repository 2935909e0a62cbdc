import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createVenueSchema,
  HOUR_MS,
  isOfferLive,
  NEIGHBOURHOODS,
  saveOfferSchema
} from "@fyraften/domain";
import * as v from "valibot";
import { DEMO_VENUES } from "./demoVenues.js";

const OFFERS = DEMO_VENUES.flatMap((venue) => venue.offers);
const WEEK_START_MS = Date.parse("2027-01-11T00:00+01:00");

test("at least two demo offers are live at every hour of the week", () => {
  const hours = Array.from({ length: 7 * 24 }, (_, index) => {
    return new Date(WEEK_START_MS + index * HOUR_MS);
  });

  const uncoveredHours = hours.filter(
    (now) => OFFERS.filter((offer) => isOfferLive(offer, { active: true }, now)).length < 2
  );

  assert.deepEqual(uncoveredHours, []);
});

test("every demo venue passes the venue schema", () => {
  const invalidVenues = DEMO_VENUES.filter(
    (venue) => !v.is(createVenueSchema, { ...venue, managerEmail: "manager@fyraften.test" })
  );

  assert.deepEqual(invalidVenues, []);
});

test("every demo offer passes the offer schema", () => {
  const invalidOffers = OFFERS.filter(
    (offer) => !v.is(saveOfferSchema, { ...offer, venueId: "venue" })
  );

  assert.deepEqual(invalidOffers, []);
});

test("every neighbourhood has a demo venue", () => {
  assert.deepEqual(
    new Set(DEMO_VENUES.map((venue) => venue.neighbourhood)),
    new Set(NEIGHBOURHOODS)
  );
});
