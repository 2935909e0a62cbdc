import { AVATAR_COLORS, PALETTES, STATUS_TONES } from "../../src/theme/designTokens";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const GROUNDS = ["background", "surface", "surfaceMuted"];
const TEXT_PAIRS = [
  ...["foreground", "foregroundMuted", "onDanger"].flatMap((color) =>
    GROUNDS.map((ground) => [color, ground])
  ),
  ...Object.values(STATUS_TONES).map(({ color, backgroundColor }) => [color, backgroundColor]),
  ["onPrimary", "primary"],
  ["live", "memberCard"]
];
const OUTLINE_PAIRS = ["borderStrong", "primary"].flatMap((color) =>
  GROUNDS.map((ground) => [color, ground])
);

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(color, ground) {
  const luminances = [color, ground].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listWeakPairs(palette, pairs, minContrast) {
  return pairs.filter(
    ([color, ground]) => getContrast(palette[color], palette[ground]) < minContrast
  );
}

test.each(Object.keys(PALETTES))("text has a contrast of 4.5 in the %s palette", (name) => {
  expect(listWeakPairs(PALETTES[name], TEXT_PAIRS, MIN_TEXT_CONTRAST)).toEqual([]);
});

test.each(Object.keys(PALETTES))("outlines have a contrast of 3 in the %s palette", (name) => {
  expect(listWeakPairs(PALETTES[name], OUTLINE_PAIRS, MIN_OUTLINE_CONTRAST)).toEqual([]);
});

test.each(["dark", "night"])("the %s palette has the light palette's keys", (name) => {
  expect(Object.keys(PALETTES[name]).sort()).toEqual(Object.keys(PALETTES.light).sort());
});

test("initials have a contrast of 4.5 on every avatar colour", () => {
  const contrasts = AVATAR_COLORS.map((color) => getContrast(PALETTES.light.onBright, color));

  expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
