import { XStack } from "@tamagui/stacks";
import { AppText } from "./AppText";

export function DetailRow({ label, value }) {
  return (
    <XStack justifyContent="space-between" gap={16}>
      <AppText color="foregroundMuted" style={{ flexShrink: 0, maxWidth: "50%" }}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" align="right" flex={1}>
        {value}
      </AppText>
    </XStack>
  );
}
