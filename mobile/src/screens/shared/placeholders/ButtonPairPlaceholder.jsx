import { XStack } from "@tamagui/stacks";
import { SkeletonBlock } from "../../../components/base/Skeleton";
import { SIZES } from "../../../theme/designTokens";

/** The shape of two compact buttons side by side, for use inside a Skeleton. */
export function ButtonPairPlaceholder() {
  return (
    <XStack gap={8}>
      <SkeletonBlock flex={1} height={SIZES.touchTarget} borderRadius="round" />
      <SkeletonBlock flex={1} height={SIZES.touchTarget} borderRadius="round" />
    </XStack>
  );
}
