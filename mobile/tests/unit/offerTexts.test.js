import { formatDayPart, formatSelection, getStreetAddress } from "../../src/utils/offerTexts";

test.each([
  ["2027-01-15T20:00+01:00", "Friday evening"],
  ["2027-01-16T04:59+01:00", "Friday night"],
  ["2027-01-16T05:00+01:00", "Saturday morning"],
  ["2027-01-17T01:00+01:00", "Saturday night"]
])("%s is %s", (instantText, expectedText) => {
  expect(formatDayPart(new Date(instantText))).toBe(expectedText);
});

test("a chip names the first choice and counts the others", () => {
  expect(formatSelection(["Sushi", "Pizza"], "Cuisine")).toBe("Sushi +1");
});

test("a street address keeps its floor and drops its postal code", () => {
  expect(getStreetAddress("Havnegade 27, 6. sal, 1058 København K")).toBe("Havnegade 27, 6. sal");
});
