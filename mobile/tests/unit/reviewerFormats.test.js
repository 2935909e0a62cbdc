import { formatElapsedTime } from "../../src/utils/formatElapsedTime";
import { getDeletionState } from "../../src/utils/getDeletionState";

const NOW = new Date("2027-01-15T19:00:00Z");

test.each([
  ["2027-01-15T19:00:30Z", "1 min"],
  ["2027-01-15T18:01:00Z", "59 min"],
  ["2027-01-15T18:00:00Z", "1 hour"],
  ["2027-01-13T12:00:00Z", "2 days"]
])("an application sent at %s has waited %s", (submittedAt, expectedText) => {
  expect(formatElapsedTime(submittedAt, NOW)).toBe(expectedText);
});

test.each([
  ["running", {}],
  ["retrying", { lastFailedAt: "2027-01-15T18:00:00Z" }],
  ["overdue", { deadlineAt: "2027-01-14T19:00:00Z", lastFailedAt: "2027-01-15T18:00:00Z" }],
  ["done", { deadlineAt: "2027-01-14T19:00:00Z", completedAt: "2026-12-15T19:01:00Z" }]
])("a deletion request is %s with the fields %j", (expectedState, fields) => {
  const request = { deadlineAt: "2027-02-14T19:00:00Z", completedAt: null, lastFailedAt: null };

  expect(getDeletionState({ ...request, ...fields }, NOW)).toBe(expectedState);
});
