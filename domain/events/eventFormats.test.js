import assert from "node:assert/strict";
import { test } from "node:test";
import { formatEventSchedule } from "./eventFormats.js";

test("an event past midnight belongs to the day on which it starts", () => {
  const event = { startsAt: "2027-01-31T22:00Z", endsAt: "2027-02-01T03:00Z" };

  assert.equal(formatEventSchedule(event), "Sunday 31 January, 23:00–04:00");
});

test("an event of 24 hours or more names the day on which it ends", () => {
  const event = { startsAt: "2027-01-15T11:00Z", endsAt: "2027-01-17T17:00Z" };

  assert.equal(formatEventSchedule(event), "Friday 15 January, 12:00–Sun 17 Jan 18:00");
});
