import { XStack } from "@tamagui/stacks";
import { AppText } from "./AppText";

/** A label and its value, which wraps below the label when they do not fit on one line. */
export function DetailRow({ label, value }) {
  return (
    <XStack flexWrap="wrap" justifyContent="space-between" columnGap={16}>
      <AppText color="foregroundMuted">{label}</AppText>
      <AppText variant="bodyStrong">{value}</AppText>
    </XStack>
  );
}
