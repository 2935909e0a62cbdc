import * as v from "valibot";
import { dateSchema, idSchema } from "../common/commonSchemas.js";
import { getDayCount } from "./dateRanges.js";

const MAX_RANGE_DAY_COUNT = 366;
const RANGE_PATHS = [["fromDate"], ["toDate"]];

export const dateRangeSchema = createDateRangeSchema({});

export const exportRedemptionsSchema = createDateRangeSchema({ venueId: idSchema });

function createDateRangeSchema(otherEntries) {
  return v.pipe(
    v.object({ ...otherEntries, fromDate: dateSchema, toDate: dateSchema }),
    createRangeCheck((dayCount) => dayCount >= 1, "The last day can't be before the first."),
    createRangeCheck((dayCount) => dayCount <= MAX_RANGE_DAY_COUNT, "Choose at most a year.")
  );
}

function createRangeCheck(isValidDayCount, message) {
  return v.forward(
    v.partialCheck(RANGE_PATHS, (range) => isValidDayCount(getDayCount(range)), message),
    ["toDate"]
  );
}
