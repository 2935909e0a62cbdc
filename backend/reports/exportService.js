import { DomainError } from "@fyraften/domain";
import { createRedemptionReportRepository } from "../database/repositories/redemptionReportRepository.js";
import { createVenueRepository } from "../database/repositories/venueRepository.js";
import { formatRedemptionsCsv } from "./formatRedemptionsCsv.js";

// A callable's response is limited to 32 MB, and the longest row takes about 310 bytes as JSON.
const MAX_EXPORT_ROW_COUNT = 100_000;
const MAX_FILE_NAME_PREFIX_LENGTH = 40;

export async function exportRedemptionsCsv({
  database,
  input: { venueId, ...range },
  maxRowCount = MAX_EXPORT_ROW_COUNT
}) {
  const reports = createRedemptionReportRepository(database);
  const [venue, rowCount] = await Promise.all([
    createVenueRepository(database).getVenue(venueId),
    reports.countInRange(venueId, range)
  ]);
  if (rowCount > maxRowCount) {
    throw new DomainError("export_too_large", `rowCount ${rowCount} exceeds ${maxRowCount}`);
  }

  return {
    fileName: formatFileName(venue.name, range),
    csv: await formatRedemptionsCsv(await reports.listInRange(venueId, range))
  };
}

// The phone uses the name as a path, so only letters and digits of `venueName` are kept.
function formatFileName(venueName, { fromDate, toDate }) {
  const shortName = venueName.toLowerCase().slice(0, MAX_FILE_NAME_PREFIX_LENGTH);
  const nameWords = shortName.match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[...nameWords, "redemptions", fromDate, "to", toDate].join("-")}.csv`;
}
