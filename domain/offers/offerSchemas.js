import * as v from "valibot";
import {
  createNoteSchema,
  createSingleLineSchema,
  createTextSchema,
  dateSchema,
  idSchema
} from "../common/commonSchemas.js";
import { formatDkk } from "../common/numberFormats.js";
import { menuUrlSchema } from "../venues/menuUrl.js";
import { parseDkkAmount, parsePercentage } from "./parseAmounts.js";
import { schedulesSchema } from "./scheduleSchemas.js";

const OFFER_STATUSES = ["published", "paused", "draft"];
export const MAX_PUBLISHED_OFFER_COUNT = 50;
export const MAX_OFFER_TITLE_LENGTH = 60;
export const MAX_OFFER_TEXT_LENGTH = 500;
export const MISSING_WINDOW_MESSAGE = "Choose when the offer runs before you publish it.";

const MAX_AMOUNT_DKK = 100_000;
const AMOUNT_MESSAGE = "Enter an amount in kroner, like 75 or 49,50.";
const PERCENTAGE_MESSAGE = "Enter a percentage from 1 to 100.";

const percentageSchema = v.pipe(
  createDecimalSchema(parsePercentage, PERCENTAGE_MESSAGE),
  v.minValue(1, PERCENTAGE_MESSAGE),
  v.maxValue(100, PERCENTAGE_MESSAGE)
);

const amountSchema = v.pipe(
  createDecimalSchema(parseDkkAmount, AMOUNT_MESSAGE),
  v.gtValue(0, "Enter an amount above 0 kr."),
  v.maxValue(MAX_AMOUNT_DKK, `Enter at most ${formatDkk(MAX_AMOUNT_DKK)}.`)
);

const offerTextSchema = v.nullish(createTextSchema({ maxLength: MAX_OFFER_TEXT_LENGTH }), "");
const statusSchema = v.picklist(OFFER_STATUSES, "Choose draft, published or paused.");

const sharedEntries = {
  venueId: idSchema,
  offerId: v.nullish(idSchema, null),
  clientId: v.nullish(v.pipe(v.string(), v.uuid()), null),
  title: createSingleLineSchema({
    minLength: 1,
    maxLength: MAX_OFFER_TITLE_LENGTH,
    requiredMessage: "Give the offer a title."
  }),
  description: offerTextSchema,
  avgSpendDkk: createOptionalSchema(amountSchema),
  terms: offerTextSchema,
  menuUrl: menuUrlSchema,
  schedules: schedulesSchema,
  endDate: createOptionalSchema(dateSchema),
  status: v.nullish(statusSchema, null)
};

/** A null `status` keeps the status of an existing offer, and makes a new offer a draft. */
export const saveOfferSchema = v.pipe(
  v.variant(
    "discountType",
    [
      v.object({
        ...sharedEntries,
        discountType: v.literal("percent"),
        discountValue: percentageSchema
      }),
      v.object({
        ...sharedEntries,
        discountType: v.picklist(["fixed", "item"]),
        discountValue: amountSchema
      })
    ],
    "Choose a kind of discount."
  ),
  v.forward(
    v.partialCheck(
      [["status"], ["schedules"]],
      ({ status, schedules }) => status !== "published" || schedules.length > 0,
      MISSING_WINDOW_MESSAGE
    ),
    ["schedules"]
  )
);

export const setOfferStatusSchema = v.object({
  venueId: idSchema,
  offerId: idSchema,
  status: statusSchema
});

export const takeDownOfferSchema = v.object({
  venueId: idSchema,
  offerId: idSchema,
  note: createNoteSchema("Tell the venue why the offer is taken down.")
});

/** Accepts a number, or text that `parseText` reads as one, and rounds it to 2 decimals. */
function createDecimalSchema(parseText, message) {
  return v.pipe(
    v.unknown(),
    v.transform((value) => (typeof value === "string" ? parseText(value) : value)),
    v.number(message),
    v.transform((value) => Number(value.toFixed(2)))
  );
}

/** Gives null for a missing value or blank text, and applies `schema` to anything else. */
function createOptionalSchema(schema) {
  return v.pipe(
    v.nullish(v.unknown(), null),
    v.transform((value) => (typeof value === "string" && value.trim() === "" ? null : value)),
    v.nullable(schema)
  );
}
