import { formatScheduleSummary } from "../../src/screens/venue/offers/formatScheduleSummary";
import { formatDateRange } from "../../src/screens/venue/redemptions/rangeFormats";

function buildWindows(weekdays, startTime, endTime) {
  return weekdays.map((weekday) => ({ weekday, startTime, endTime }));
}

test.each([
  [["No hours yet"], []],
  [["Daily all day"], buildWindows([0, 1, 2, 3, 4, 5, 6], "00:00", "24:00")],
  [["Mon 22:00–02:00", "Fri–Sun 22:00–02:00"], buildWindows([0, 1, 5, 6], "22:00", "02:00")],
  [
    ["Tue 11:00–15:00, 17:00–22:00"],
    [...buildWindows([2], "17:00", "22:00"), ...buildWindows([2], "11:00", "15:00")]
  ]
])("a schedule is summarised as %j", (expected, schedules) => {
  expect(formatScheduleSummary(schedules)).toEqual(expected);
});

test.each([
  ["2027-01-15", "2027-01-15", "15 Jan 2027"],
  ["2027-01-09", "2027-01-15", "9–15 Jan 2027"],
  ["2027-01-09", "2027-02-03", "9 Jan – 3 Feb 2027"],
  ["2026-12-28", "2027-01-03", "28 Dec 2026 – 3 Jan 2027"]
])("the range from %s to %s reads %s", (fromDate, toDate, expected) => {
  expect(formatDateRange({ fromDate, toDate })).toBe(expected);
});
