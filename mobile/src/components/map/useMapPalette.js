import { useThemeName } from "@tamagui/core";
import { MAP_PALETTES } from "../../theme/mapPalettes";

/** Returns "light" or "dark", the themes for which tiles exist. */
export function useMapThemeName() {
  return useThemeName() === "light" ? "light" : "dark";
}

export function useMapPalette() {
  return MAP_PALETTES[useMapThemeName()];
}
