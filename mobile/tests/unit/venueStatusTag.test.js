import { getVenueStatusTag } from "../../src/screens/member/map/getVenueStatusTag";
import { buildCatalogVenue } from "../support/catalogBuilders";

const FRIDAY_EVENING = new Date("2027-01-15T20:00+01:00");

/** Each window is `[weekday, startTime, endTime]` and becomes an offer of its own. */
function buildVenue(windows) {
  const offers = windows.flatMap(([weekday, startTime, endTime], index) => {
    const schedules = [{ weekday, startTime, endTime }];
    return buildCatalogVenue(index, { offerFields: { schedules } }).offers;
  });
  return buildCatalogVenue(1, { offers });
}

test.each([
  [
    "two live offers",
    [
      [5, "17:00", "21:00"],
      [5, "19:00", "02:00"]
    ],
    "Live now · until 02:00"
  ],
  ["an offer later tonight", [[5, "22:00", "02:00"]], "Tonight · 22:00–02:00"],
  ["an offer on another day", [[1, "12:00", "15:00"]], "Next · Monday 12:00"],
  ["no offer", [], "No offers right now"]
])("a venue with %s gets the matching tag", (_, windows, expectedLabel) => {
  expect(getVenueStatusTag(buildVenue(windows), FRIDAY_EVENING).label).toBe(expectedLabel);
});
