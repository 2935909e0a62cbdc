import { buildPastEventRows } from "../../src/screens/venue/events/buildPastEventRows";

test("past events are listed latest first under the year of their start", () => {
  const rows = buildPastEventRows([
    { id: "party", startsAt: "2026-12-31T22:00+01:00" },
    { id: "talk", startsAt: "2027-01-10T14:00+01:00" },
    { id: "tasting", startsAt: "2026-11-02T15:00+01:00" }
  ]);

  expect(rows.map((row) => row.id)).toEqual(["2027", "talk", "2026", "party", "tasting"]);
});
