import { useThemeName } from "@tamagui/core";
import { PALETTES } from "./designTokens";

/** Returns the colours of the nearest theme, for props that Tamagui does not resolve. */
export function usePalette() {
  return PALETTES[useThemeName()];
}
