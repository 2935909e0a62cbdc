import { YStack } from "@tamagui/stacks";
import { AppText } from "../base/AppText";

export function DiscountTag({ label }) {
  return (
    <YStack
      alignSelf="flex-start"
      paddingHorizontal={10}
      paddingVertical={3}
      borderRadius="small"
      backgroundColor="highlight"
    >
      <AppText variant="heading" color="onBright" style={{ fontSize: 16, lineHeight: 22 }}>
        {label}
      </AppText>
    </YStack>
  );
}
