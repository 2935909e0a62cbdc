import { getEventDate } from "@fyraften/domain";
import { getActiveVenue, getExistingEvent, requireOpenEvent } from "./eventGuards.js";

/** Returns `{ fileName, content }` of an iCalendar file that holds the event. */
export async function exportEventCalendar({ database, input, now }) {
  const event = await getExistingEvent(database, input);
  requireOpenEvent(event, now);
  const venue = await getActiveVenue(database, event.venueId);

  const { default: createCalendar } = await import("ical-generator");
  const calendar = createCalendar({ prodId: { company: "Fyraften", product: "Events" } });
  // With the same id and a higher sequence, a calendar replaces its copy of a rescheduled event.
  calendar.createEvent({
    id: `${event.id}@fyraften`,
    sequence: event.scheduleVersion,
    stamp: now,
    start: event.startsAt,
    end: event.endsAt,
    summary: event.title,
    description: event.description || null,
    location: { title: `${venue.name}, ${venue.address}`, geo: { lat: venue.lat, lon: venue.lng } }
  });
  return { fileName: `fyraften-${getEventDate(event)}.ics`, content: calendar.toString() };
}
