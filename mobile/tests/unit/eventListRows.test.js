import { buildEventRows, formatAttendance } from "../../src/utils/eventListRows";

const NOW = new Date("2027-01-15T20:00+01:00");

function buildEvent(id, startsAt, fields) {
  const endsAt = new Date(Date.parse(startsAt) + 2 * 3_600_000).toISOString();
  return { id, startsAt, endsAt, status: "published", ...fields };
}

test("events are grouped under this week and their months, in order of start", () => {
  const events = [
    buildEvent("nextYear", "2028-02-01T18:00Z"),
    buildEvent("copenhagenFebruary", "2027-01-31T23:30Z"),
    buildEvent("eighthDay", "2027-01-22T18:00Z"),
    buildEvent("seventhDay", "2027-01-21T18:00Z")
  ];

  expect(buildEventRows(events, NOW).map(({ id }) => id)).toEqual([
    "This week",
    "seventhDay",
    "Later in January",
    "eighthDay",
    "February",
    "copenhagenFebruary",
    "February 2028",
    "nextYear"
  ]);
});

test("a running event is listed and an ended one is not", () => {
  const events = [
    buildEvent("ended", "2027-01-15T17:00Z"),
    buildEvent("running", "2027-01-15T18:00Z")
  ];

  expect(buildEventRows(events, NOW).map(({ id }) => id)).toEqual(["This week", "running"]);
});

test("a cancelled event of this week is not featured", () => {
  const [, row] = buildEventRows(
    [buildEvent("cancelled", "2027-01-16T18:00Z", { status: "cancelled" })],
    NOW
  );

  expect(row.type).toBe("compact");
});

test.each([
  [{ capacity: 24, rsvpCount: 18, waitingCount: 0 }, "18 going · 6 places left"],
  [{ capacity: null, rsvpCount: 3, waitingCount: 0 }, "3 going"],
  [{ capacity: 20, rsvpCount: 19, waitingCount: 2 }, "19 going · 2 waiting"]
])("the attendance %j reads %s", (event, expected) => {
  expect(formatAttendance(event)).toBe(expected);
});
