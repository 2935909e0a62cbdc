import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  addCalendarDays,
  findNextClosure,
  formatOfferBadge,
  formatOfferEnd,
  formatTodayHours,
  getCopenhagenDate,
  getOfferStatus,
  isOfferLive
} from "../index.js";
import {
  buildDailyOffer,
  buildOffer,
  buildVenue,
  instantArbitrary,
  PROPERTY_OPTIONS,
  schedulesArbitrary
} from "../tests/offerBuilders.js";

const FRIDAY_NIGHT_OFFER = buildOffer([5, "22:00", "02:00"]);
const TOUCHING_OFFER = buildOffer([5, "18:00", "00:00"], [6, "00:00", "03:00"]);

function getBadge(offer, instantText, venue = buildVenue()) {
  const now = new Date(instantText);
  return formatOfferBadge(getOfferStatus(offer, venue, now), now);
}

function getEnd(offer, instantText) {
  return formatOfferEnd(getOfferStatus(offer, buildVenue(), new Date(instantText)));
}

function getHours(offer, instantText, venue = buildVenue()) {
  return formatTodayHours(offer, venue, new Date(instantText));
}

test("Friday 18:00-00:00 plus Saturday 00:00-03:00 runs until 03:00", () => {
  assert.equal(getEnd(TOUCHING_OFFER, "2027-01-15T23:41+01:00"), "Until 03:00");
});

test("there is no countdown to the point where two windows touch", () => {
  assert.equal(getBadge(TOUCHING_OFFER, "2027-01-15T23:41+01:00"), "Live now");
});

test("an offer that never stops has no end time", () => {
  assert.equal(getEnd(buildDailyOffer("00:00", "24:00"), "2027-01-15T23:41+01:00"), "All day");
});

for (const [instantText, expectedBadge] of [
  ["2027-01-15T20:00+01:00", "Starts 22:00"],
  ["2027-01-16T01:00+01:00", "Live now"],
  ["2027-01-16T01:01+01:00", "Live now · 59 min left"],
  ["2027-01-16T01:41:30+01:00", "Live now · 19 min left"],
  ["2027-01-16T02:00+01:00", "Friday 22:00"],
  ["2027-01-21T12:00+01:00", "Tomorrow 22:00"]
]) {
  test(`a Friday 22:00-02:00 offer reads "${expectedBadge}" at ${instantText}`, () => {
    assert.equal(getBadge(FRIDAY_NIGHT_OFFER, instantText), expectedBadge);
  });
}

test("a start shortly after midnight is not called tomorrow", () => {
  const offer = buildOffer([6, "02:00", "05:00"]);

  assert.equal(getBadge(offer, "2027-01-15T23:00+01:00"), "Starts 02:00");
});

test("the countdown counts the repeated hour when summer time ends", () => {
  const offer = buildOffer([6, "22:00", "03:00"]);

  assert.equal(getBadge(offer, "2027-10-31T00:41Z"), "Live now");
  assert.equal(getBadge(offer, "2027-10-31T01:41Z"), "Live now · 19 min left");
});

test("the countdown leaves out the skipped hour when summer time starts", () => {
  const offer = buildOffer([6, "22:00", "03:00"]);

  assert.equal(getBadge(offer, "2027-03-28T00:41Z"), "Live now · 19 min left");
});

test("the next start skips weeks of closed dates", () => {
  const venue = buildVenue({ closedDates: ["2027-01-15", "2027-01-22", "2027-01-29"] });

  assert.equal(getBadge(FRIDAY_NIGHT_OFFER, "2027-01-15T12:00+01:00", venue), "5 Feb 22:00");
});

test("an offer whose end date precedes its next window has no dates ahead", () => {
  const offer = { ...FRIDAY_NIGHT_OFFER, endDate: "2027-01-20" };

  assert.equal(getBadge(offer, "2027-01-18T12:00+01:00"), "No dates ahead");
});

test("today's hours show touching windows as one", () => {
  assert.equal(getHours(TOUCHING_OFFER, "2027-01-15T12:00+01:00"), "18:00–03:00");
});

test("today's hours list separate windows in order", () => {
  const offer = buildOffer([5, "17:00", "23:00"], [5, "11:30", "15:00"]);

  assert.equal(getHours(offer, "2027-01-15T12:00+01:00"), "11:30–15:00, 17:00–23:00");
});

test("today's hours include last night's window only while it runs", () => {
  assert.equal(getHours(FRIDAY_NIGHT_OFFER, "2027-01-16T01:00+01:00"), "22:00–02:00");
  assert.equal(getHours(FRIDAY_NIGHT_OFFER, "2027-01-16T02:00+01:00"), "Not today");
});

test("today's hours name a closed date", () => {
  const venue = buildVenue({ closedDates: ["2027-01-15"] });

  assert.equal(getHours(FRIDAY_NIGHT_OFFER, "2027-01-15T12:00+01:00", venue), "Closed today");
});

test("the next closure is the first run of consecutive closed dates", () => {
  const closedDates = ["2027-01-10", "2027-01-19", "2027-01-18", "2027-01-21"];

  assert.deepEqual(findNextClosure({ closedDates }, new Date("2027-01-15T12:00+01:00")), {
    fromDate: "2027-01-18",
    toDate: "2027-01-19"
  });
});

test("the status agrees with isOfferLive for any schedules, closed dates and instant", () => {
  const closedDayOffsets = fc.subarray([-1, 0, 1]);

  fc.assert(
    fc.property(
      schedulesArbitrary,
      closedDayOffsets,
      instantArbitrary,
      (schedules, dayOffsets, now) => {
        const offer = { ...buildOffer(), schedules };
        const closedDates = dayOffsets.map((offset) =>
          addCalendarDays(getCopenhagenDate(now), offset)
        );
        const venue = buildVenue({ closedDates });
        assert.equal(getOfferStatus(offer, venue, now).isLive, isOfferLive(offer, venue, now));
      }
    ),
    PROPERTY_OPTIONS
  );
});

test("an offer stops being live exactly when its countdown ends", () => {
  fc.assert(
    fc.property(schedulesArbitrary, instantArbitrary, (schedules, now) => {
      const offer = { ...buildOffer(), schedules };
      const minutesLeft = Number(getBadge(offer, now).match(/(\d+) min left/)?.[1]);
      fc.pre(minutesLeft > 0);
      const endMs = now.getTime() + minutesLeft * 60_000;
      assert.equal(isOfferLive(offer, buildVenue(), new Date(endMs - 1)), true);
      assert.equal(isOfferLive(offer, buildVenue(), new Date(endMs)), false);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 100 }
  );
});
