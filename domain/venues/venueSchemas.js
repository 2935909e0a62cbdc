import * as v from "valibot";
import {
  createNoteSchema,
  createSingleLineSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema
} from "../common/commonSchemas.js";

import { isInsideCity } from "../map/cityBounds.js";
import { fullNameSchema } from "../members/memberSchemas.js";
import { menuUrlSchema } from "./menuUrl.js";
import { newPinSchema } from "./pinSchemas.js";
import { MAX_CUISINE_COUNT } from "./venueLimits.js";
import { CUISINES, NEIGHBOURHOODS, VENUE_KINDS } from "./venueLists.js";

const POSITION_MESSAGE = "Set the venue's position.";
const CUISINE_MESSAGE = "Choose at least one.";

const coordinateSchema = v.pipe(v.number(POSITION_MESSAGE), v.finite(POSITION_MESSAGE));

const noteSchema = createNoteSchema("Write a short note. It is sent by e-mail.");

const venueDetailEntries = {
  name: createSingleLineSchema({
    minLength: 1,
    maxLength: 80,
    requiredMessage: "Enter the venue's name."
  }),
  kind: v.picklist(VENUE_KINDS, "Choose the kind of venue."),
  address: createSingleLineSchema({
    minLength: 1,
    maxLength: 120,
    requiredMessage: "Enter the street and number."
  }),
  lat: coordinateSchema,
  lng: coordinateSchema,
  neighbourhood: v.picklist(NEIGHBOURHOODS, "Choose a neighbourhood."),
  cuisines: v.pipe(
    v.array(v.picklist(CUISINES, "Choose from the list."), CUISINE_MESSAGE),
    v.transform((cuisines) => [...new Set(cuisines)]),
    v.minLength(1, CUISINE_MESSAGE),
    v.maxLength(MAX_CUISINE_COUNT, `Choose at most ${MAX_CUISINE_COUNT}.`)
  ),
  menuUrl: menuUrlSchema
};

export const venueIdSchema = v.object({ venueId: idSchema });

/** `clientId` becomes the venue's id, so a repeated call creates one venue. */
export const createVenueSchema = createVenueDetailsSchema({
  managerEmail: emailSchema,
  clientId: v.nullish(v.pipe(v.string(), v.uuid()))
});

export const updateVenueSchema = createVenueDetailsSchema({ venueId: idSchema });

export const setVenuePhotoSchema = v.object({
  venueId: idSchema,
  photoUrl: v.nullable(v.pipe(v.string(), v.maxLength(200)))
});

export const resetPinSchema = v.object({ venueId: idSchema, pin: newPinSchema });

export const setClosedDatesSchema = v.pipe(
  v.object({ venueId: idSchema, fromDate: dateSchema, toDate: dateSchema, isClosed: v.boolean() }),
  v.forward(
    v.check(({ fromDate, toDate }) => fromDate <= toDate, "Choose the first day or a later one."),
    ["toDate"]
  )
);

export const deactivateVenueSchema = v.object({ venueId: idSchema, note: noteSchema });

export const inviteStaffSchema = v.object({ venueId: idSchema, email: emailSchema });

export const removeStaffSchema = v.object({ venueId: idSchema, staffUserId: idSchema });

export const submitPartnerRequestSchema = createVenueDetailsSchema({
  contactName: fullNameSchema,
  message: v.nullish(createTextSchema({ maxLength: 500 }), "")
});

export const approvePartnerRequestSchema = v.object({ requestId: idSchema });

export const declinePartnerRequestSchema = v.object({ requestId: idSchema, note: noteSchema });

/** Returns the fields that a venue, a partner request and the venue form have in common. */
export function getVenueDetails(source) {
  return Object.fromEntries(Object.keys(venueDetailEntries).map((key) => [key, source[key]]));
}

function createVenueDetailsSchema(extraEntries) {
  return v.pipe(
    v.object({ ...venueDetailEntries, ...extraEntries }),
    v.forward(
      v.partialCheck([["lat"], ["lng"]], isInsideCity, "That position is outside Copenhagen."),
      ["lat"]
    )
  );
}
