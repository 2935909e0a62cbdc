import { preventLineBreaks } from "../../src/utils/preventLineBreaks";

test.each([
  ["a distance in kilometres", "Valby · 1.1 km", "Valby · 1.1\u00A0km"],
  ["a distance in metres", "Valby · 400 m", "Valby · 400\u00A0m"],
  ["a capacity", "18 going · 6 places left", "18 going · 6\u00A0places\u00A0left"],
  ["each time range", "11:30–15:00, 17:00–23:00", "11:30–\u206015:00, 17:00–\u206023:00"],
  ["a member number", "Chef · M-000123", "Chef · M-\u2060000123"]
])("%s has no break opportunity", (_, text, expectedText) => {
  expect(preventLineBreaks(text)).toBe(expectedText);
});

test("a word that starts with a unit's letter keeps its space", () => {
  expect(preventLineBreaks("19 min left")).toBe("19 min left");
});
