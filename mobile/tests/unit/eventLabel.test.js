import { getEventLabel } from "../../src/components/events/EventAttendance";

test("a past event's label has its guest count and no availability", () => {
  const event = { title: "Staff party", status: "published", capacity: 20, rsvpCount: 20 };

  const label = getEventLabel({ event, details: "Sunday 31 January", isPast: true });

  expect(label).toBe("Staff party · Sunday 31 January · 20 on the guest list");
});
