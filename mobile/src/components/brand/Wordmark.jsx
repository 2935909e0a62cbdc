import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../base/AppText";

export function Wordmark({ size = 24 }) {
  const dotSize = Math.round(size * 0.3);
  return (
    <XStack accessible role="img" aria-label="Fyraften" alignItems="flex-end" gap={2}>
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.3, letterSpacing: -0.5 }}
      >
        fyraften
      </AppText>
      <YStack
        width={dotSize}
        height={dotSize}
        marginBottom={size * 0.28}
        borderRadius="round"
        backgroundColor="live"
      />
    </XStack>
  );
}
