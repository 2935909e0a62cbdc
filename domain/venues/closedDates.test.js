import assert from "node:assert/strict";
import test from "node:test";
import { isOfferLive } from "../schedules/offerAvailability.js";
import { buildOffer } from "../tests/offerBuilders.js";
import {
  applyClosedRange,
  getClosedRanges,
  getNightDate,
  hasWindowAfterMidnight
} from "./closedDates.js";

const FRIDAY = "2027-01-15";
const SATURDAY = "2027-01-16";
const FRIDAY_EVENING = new Date("2027-01-15T22:00+01:00");
const SATURDAY_NIGHT = new Date("2027-01-16T01:00+01:00");
const SATURDAY_MORNING = new Date("2027-01-16T07:00+01:00");

test("in the evening, tonight is today's date", () => {
  assert.equal(getNightDate([], FRIDAY_EVENING), FRIDAY);
});

test("closing tonight at 01:00 stops the offer that started yesterday", () => {
  const offer = buildOffer([5, "22:00", "02:00"]);

  const venue = { active: true, closedDates: [getNightDate([offer], SATURDAY_NIGHT)] };

  assert.equal(isOfferLive(offer, venue, SATURDAY_NIGHT), false);
});

test("at 07:00, tonight is the coming night", () => {
  assert.equal(getNightDate([buildOffer([5, "22:00", "02:00"])], SATURDAY_MORNING), SATURDAY);
});

test("at 07:00, tonight is still yesterday while an overnight window runs", () => {
  assert.equal(getNightDate([buildOffer([5, "23:00", "08:00"])], SATURDAY_MORNING), FRIDAY);
});

test("a Saturday 00:00-03:00 window is reported as part of Friday night", () => {
  assert.equal(hasWindowAfterMidnight([buildOffer([6, "00:00", "03:00"])], FRIDAY_EVENING), true);
});

test("tomorrow's all-day window is reported only once midnight has passed", () => {
  const offers = [buildOffer([6, "00:00", "24:00"])];

  assert.equal(hasWindowAfterMidnight(offers, FRIDAY_EVENING), false);
  assert.equal(hasWindowAfterMidnight(offers, SATURDAY_NIGHT), true);
});

test("a window that ended after midnight is not reported", () => {
  assert.equal(hasWindowAfterMidnight([buildOffer([6, "00:00", "00:30"])], SATURDAY_NIGHT), false);
});

test("closing a range across the new year adds each date once, in order", () => {
  const range = { fromDate: "2027-12-31", toDate: "2028-01-02", isClosed: true };

  const closedDates = applyClosedRange(["2028-01-01", "2028-02-29"], range);

  assert.deepEqual(closedDates, ["2027-12-31", "2028-01-01", "2028-01-02", "2028-02-29"]);
});

test("reopening a range keeps the dates outside it", () => {
  const range = { fromDate: FRIDAY, toDate: FRIDAY, isClosed: false };

  assert.deepEqual(applyClosedRange([FRIDAY, SATURDAY], range), [SATURDAY]);
});

test("consecutive closed dates read as one range, without the dates that have passed", () => {
  const ranges = getClosedRanges(["2027-01-14", FRIDAY, SATURDAY, "2027-01-18"], FRIDAY);

  assert.deepEqual(ranges, [
    { fromDate: FRIDAY, toDate: SATURDAY },
    { fromDate: "2027-01-18", toDate: "2027-01-18" }
  ]);
});
