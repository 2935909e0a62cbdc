import assert from "node:assert/strict";
import { test } from "node:test";
import { createEventScenario } from "../tests/createEventScenario.js";

async function exportCalendarLines(testContext, eventFields) {
  const { backend, event, others } = await createEventScenario(testContext, {
    otherCount: 1,
    ...eventFields
  });
  return (await backend.call("exportEventCalendar", others[0], event)).content.split("\r\n");
}

test("the calendar file holds an overnight event's instants in UTC", async (t) => {
  const lines = await exportCalendarLines(t, {
    startsAt: "2027-01-31T23:00+01:00",
    endsAt: "2027-02-01T04:00+01:00"
  });

  assert.deepEqual(
    lines.filter((line) => /^DT(START|END)/.test(line)),
    ["DTSTART:20270131T220000Z", "DTEND:20270201T030000Z"]
  );
});

test("a description with separators and line breaks stays text in the calendar file", async (t) => {
  const lines = await exportCalendarLines(t, { description: "Øl; vin, ost\nEND:VEVENT" });

  assert.ok(lines.includes("DESCRIPTION:Øl\\; vin\\, ost\\nEND:VEVENT"));
});
