import * as v from "valibot";
import { createSingleLineSchema, createTextSchema, idSchema } from "../common/commonSchemas.js";
import { getCopenhagenInstant, isCalendarDate } from "../time/copenhagenTime.js";
import { DAY_MS } from "../time/durations.js";
import { EVENT_KINDS } from "./eventRules.js";

export const MAX_EVENT_TITLE_LENGTH = 60;
export const MAX_EVENT_DESCRIPTION_LENGTH = 1000;
export const MAX_CANCELLATION_NOTE_LENGTH = 500;
const MAX_CAPACITY = 5000;
const MAX_DURATION_MS = 7 * DAY_MS;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:\d\d)$/;
const INSTANT_MESSAGE = "Choose a date and a time.";
const CAPACITY_MESSAGE = "Enter a whole number of 1 or more, or leave it empty.";

const instantSchema = v.pipe(v.string(INSTANT_MESSAGE), v.check(isIsoInstant, INSTANT_MESSAGE));

const capacitySchema = v.nullish(
  v.pipe(
    v.number(CAPACITY_MESSAGE),
    v.integer(CAPACITY_MESSAGE),
    v.minValue(1, CAPACITY_MESSAGE),
    v.maxValue(MAX_CAPACITY, `Enter at most ${MAX_CAPACITY}, or leave it empty.`)
  ),
  null
);

// The editor holds an instant as Copenhagen wall-clock `{ date, time }`.
const wallClockSchema = v.pipe(
  v.custom(({ date, time }) => Boolean(date && time), INSTANT_MESSAGE),
  v.transform(({ date, time }) => {
    const [hour, minute] = time.split(":").map(Number);
    return getCopenhagenInstant(date, hour * 60 + minute).toISOString();
  })
);

const textEntries = {
  title: createSingleLineSchema({
    minLength: 1,
    maxLength: MAX_EVENT_TITLE_LENGTH,
    requiredMessage: "Give the event a title."
  }),
  kind: v.picklist(EVENT_KINDS, "Choose a kind."),
  description: v.nullish(createTextSchema({ maxLength: MAX_EVENT_DESCRIPTION_LENGTH }), "")
};

const durationChecks = [
  createDurationCheck(
    (durationMs) => durationMs > 0,
    "The end must be after the start. Past midnight? Choose the next day."
  ),
  createDurationCheck(
    (durationMs) => durationMs <= MAX_DURATION_MS,
    "An event can last 7 days at most."
  )
];

/** `clientId` becomes the id of a new event, so that a retried save creates no duplicate. */
export const saveEventSchema = v.pipe(
  v.object({
    venueId: idSchema,
    eventId: v.nullish(idSchema),
    clientId: v.nullish(idSchema),
    ...textEntries,
    startsAt: instantSchema,
    endsAt: instantSchema,
    capacity: capacitySchema
  }),
  ...durationChecks
);

/** Turns the editor's values into the event fields of saveEventSchema. */
export const eventFormSchema = v.pipe(
  v.object({
    ...textEntries,
    startsAt: wallClockSchema,
    endsAt: wallClockSchema,
    capacity: v.pipe(
      v.string(),
      v.trim(),
      v.regex(/^\d*$/, CAPACITY_MESSAGE),
      v.transform((text) => (text === "" ? null : Number(text))),
      capacitySchema
    )
  }),
  ...durationChecks
);

export const cancelEventSchema = v.object({
  venueId: idSchema,
  eventId: idSchema,
  note: v.nullish(createTextSchema({ maxLength: MAX_CANCELLATION_NOTE_LENGTH }), "")
});

export const eventReferenceSchema = v.object({ eventId: idSchema });

export const rsvpSchema = v.object({ eventId: idSchema, isAttending: v.boolean() });

function isIsoInstant(text) {
  return (
    INSTANT_PATTERN.test(text) &&
    isCalendarDate(text.slice(0, 10)) &&
    !Number.isNaN(Date.parse(text))
  );
}

function createDurationCheck(isValid, message) {
  return v.forward(
    v.partialCheck(
      [["startsAt"], ["endsAt"]],
      ({ startsAt, endsAt }) =>
        !isIsoInstant(startsAt) || isValid(Date.parse(endsAt) - Date.parse(startsAt)),
      message
    ),
    ["endsAt"]
  );
}
