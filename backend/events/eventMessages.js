import { formatEventSchedule } from "@fyraften/domain";

export function buildCancellationMessage(event) {
  return {
    subject: `Cancelled: ${event.title}`,
    heading: `${event.title} is cancelled`,
    paragraphs: [
      `Sorry, ${event.title} at ${event.venueName} on ${formatEventSchedule(event)}, won't go ahead.`,
      "You don't need to do anything, except take it out of your calendar."
    ],
    ...(event.cancellationNote && { quote: event.cancellationNote })
  };
}

export function buildRescheduleMessage(event) {
  return {
    subject: `New time: ${event.title}`,
    heading: `${event.title} has a new time`,
    paragraphs: [
      `${event.venueName} has moved it to ${formatEventSchedule(event)}.`,
      "You're still on the guest list. If the new time doesn't suit you, give up your place in the app so that someone else can have it."
    ]
  };
}

export function buildPromotionMessage(event) {
  return {
    subject: `You're in: ${event.title}`,
    heading: "A place came free, and it's yours",
    paragraphs: [
      `You're now on the guest list for ${event.title} at ${event.venueName} on ${formatEventSchedule(event)}.`,
      "Can't make it after all? Give up your place in the app, and it goes to the next person waiting."
    ]
  };
}

export function buildTakedownMessage(event, note) {
  return {
    subject: `An event at ${event.venueName} was taken down`,
    heading: "We took an event down",
    paragraphs: [
      `The club has cancelled “${event.title}” on ${formatEventSchedule(event)}, and told its guests.`,
      ...(note ? ["This is the club's note:"] : [])
    ],
    ...(note && { quote: note })
  };
}
