import {
  addCalendarDays,
  getCopenhagenDate,
  getCopenhagenInstant,
  HOUR_MS
} from "@fyraften/domain";
import { addGuestsInBulk } from "../fixtures/bulkMemberFixtures.js";
import { createEvent } from "../fixtures/eventFixtures.js";

// `guestRange` and `waitingRange` are slices of the demo members, of whom Freja is the first.
const DEMO_EVENTS = [
  {
    venueName: "Vinkælderen",
    title: "Growers of the Jura",
    kind: "tasting",
    description:
      "Eight wines from four small growers, from bright Ploussard to vin jaune, with Comté to match. Free for members, and over in time for evening service.",
    dayOffset: 3,
    startHour: 15,
    durationHours: 2,
    capacity: 24,
    guestRange: [0, 18]
  },
  {
    venueName: "Mølle Kaffe",
    title: "Cupping the new harvest",
    kind: "tasting",
    description:
      "Six coffees from Ethiopia and Kenya, tasted blind. No experience needed: we show you how to slurp.",
    dayOffset: 5,
    startHour: 10,
    durationHours: 1.5,
    capacity: 12,
    guestRange: [8, 17]
  },
  {
    venueName: "Hotel Havnelys",
    title: "Opening your own place",
    kind: "talk",
    description:
      "Three owners on leases, licences and the first winter, with the real numbers. Questions and a glass afterwards.",
    dayOffset: 10,
    startHour: 14,
    durationHours: 2,
    capacity: 60,
    guestRange: [4, 27]
  },
  {
    venueName: "Bar Lanterne",
    title: "Clarified cocktails workshop",
    kind: "talk",
    description: "Milk punch and agar, step by step, with a bottle to take home.",
    dayOffset: 12,
    startHour: 13,
    durationHours: 3,
    capacity: 14,
    cancellationNote: "Our guest bartender is stuck in Lisbon. We'll find a new date in the spring."
  },
  {
    venueName: "Bar Lanterne",
    title: "Staff party",
    kind: "party",
    description:
      "For everyone who worked through December. We close to the public at 23:00, the owners take the bar, and the first round is on the house.",
    dayOffset: 16,
    startHour: 23,
    durationHours: 5,
    capacity: 20,
    guestRange: [5, 25],
    waitingRange: [25, 28]
  },
  {
    venueName: "Salt & Siv",
    title: "Oysters and sparkling",
    kind: "tasting",
    description:
      "Learn to open Limfjord oysters without a plaster, and find out what to pour with them.",
    dayOffset: 24,
    startHour: 16,
    durationHours: 2,
    capacity: 16,
    guestRange: [0, 5]
  },
  {
    venueName: "Bar Lanterne",
    title: "Sunday vinyl after hours",
    kind: "party",
    description: "Bring a record and we'll play a side of it.",
    dayOffset: 30,
    startHour: 22,
    durationHours: 4,
    capacity: null,
    guestRange: [12, 19]
  }
];

export async function seedEvents({ backend, members, venues }) {
  for (const demoEvent of DEMO_EVENTS) {
    const venue = venues.find(({ name }) => name === demoEvent.venueName);
    await seedEvent({ backend, members, venue, demoEvent });
  }
}

async function seedEvent({ backend, members, venue, demoEvent }) {
  const { title, kind, description, capacity, dayOffset, startHour, durationHours } = demoEvent;
  const { guestRange = [0, 0], waitingRange = [0, 0], cancellationNote } = demoEvent;
  const date = addCalendarDays(getCopenhagenDate(backend.clock.getNow()), dayOffset);
  const startsAt = getCopenhagenInstant(date, startHour * 60);
  const endsAt = new Date(startsAt.getTime() + durationHours * HOUR_MS);

  const event = await createEvent(backend, venue, {
    title,
    kind,
    description,
    capacity,
    startsAt,
    endsAt
  });
  await addGuestsInBulk(backend, event, members.slice(...guestRange).reverse());
  for (const member of members.slice(...waitingRange)) {
    await backend.call("joinWaitingList", member, event);
  }
  if (cancellationNote) {
    await backend.call("cancelEvent", venue.staff, { ...event, note: cancellationNote });
  }
}
