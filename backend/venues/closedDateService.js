import {
  MAX_CLOSED_DATE_LEAD_DAYS,
  addCalendarDays,
  applyClosedRange,
  createInvalidInputError,
  getCopenhagenDate
} from "@fyraften/domain";
import { prepareVenueUpdate } from "./catalogService.js";

export function setClosedDates({ database, input, now }) {
  const today = getCopenhagenDate(now);
  // Yesterday's overnight windows can still be running.
  const firstDate = addCalendarDays(today, -1);
  if (input.isClosed && input.fromDate < firstDate) {
    throw createInvalidInputError("fromDate", "That day has passed. Choose today or later.");
  }
  if (input.isClosed && input.toDate > addCalendarDays(today, MAX_CLOSED_DATE_LEAD_DAYS)) {
    throw createInvalidInputError("toDate", "Choose a day within the next year.");
  }

  return database.runTransaction(async (transaction) => {
    const { venue, writeVenue } = await prepareVenueUpdate(transaction, { ...input, now });
    const currentDates = venue.closedDates.filter((date) => date >= firstDate);
    await writeVenue({ closedDates: applyClosedRange(currentDates, input) });
  });
}
