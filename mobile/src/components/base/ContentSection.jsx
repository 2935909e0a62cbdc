import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "./AppText";

/** A subheading, with an optional `trailing` control, above its content. */
export function ContentSection({ title, trailing, children, ...stackProps }) {
  return (
    <YStack gap={8} {...stackProps}>
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap={12}>
        <AppText role="heading" variant="subhead">
          {title}
        </AppText>
        {trailing}
      </XStack>
      {children}
    </YStack>
  );
}
