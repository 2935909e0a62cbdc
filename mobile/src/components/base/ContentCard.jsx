import { YStack } from "@tamagui/stacks";
import { SIZES } from "../../theme/designTokens";
import { PressableArea } from "./PressableArea";

const VARIANT_COLORS = {
  outlined: { backgroundColor: "surface", borderColor: "borderSubtle" },
  muted: { backgroundColor: "surfaceMuted", borderColor: "surfaceMuted" }
};

/** With `onPress` the card is a button named `label`. Other props go to its YStack. */
export function ContentCard({ variant = "outlined", onPress, label, ...stackProps }) {
  const card = (
    <YStack
      padding={16}
      gap={12}
      borderRadius="panel"
      borderWidth={SIZES.outline}
      overflow="hidden"
      {...VARIANT_COLORS[variant]}
      {...stackProps}
    />
  );
  if (!onPress) return card;
  return (
    <PressableArea aria-label={label} onPress={onPress}>
      {card}
    </PressableArea>
  );
}
