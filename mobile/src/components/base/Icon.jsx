import { View } from "react-native";
import { usePalette } from "../../theme/usePalette";

/** Draws a Lucide `icon`, hidden from screen readers. `color` and `fill` are palette keys. */
export function Icon({ icon: LucideIcon, size = 20, color = "foreground", fill, strokeWidth = 2 }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <LucideIcon
        size={size}
        color={palette[color]}
        fill={palette[fill] ?? "none"}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
