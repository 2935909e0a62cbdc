import { animations } from "@tamagui/config/animations-reanimated";
import { createFont, createTamagui } from "@tamagui/core";
import { FONT_FAMILIES, PALETTES, RADII, SIZES } from "./designTokens";

const fonts = Object.fromEntries(
  Object.entries(FONT_FAMILIES).map(([name, family]) => [
    name,
    createFont({ family, size: { body: 15 } })
  ])
);

export const tamaguiConfig = createTamagui({
  animations,
  fonts,
  themes: PALETTES,
  tokens: { radius: RADII, size: SIZES, space: { gutter: SIZES.gutter } },
  settings: { defaultFont: "body", defaultPosition: "relative", disableSSR: true }
});
