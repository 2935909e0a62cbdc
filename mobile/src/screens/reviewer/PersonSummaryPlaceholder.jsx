import { XStack, YStack } from "@tamagui/stacks";
import { SkeletonBlock } from "../../components/base/Skeleton";

/** The shape of a PersonSummary, for use inside a Skeleton. */
export function PersonSummaryPlaceholder() {
  return (
    <XStack alignItems="center" gap={16}>
      <SkeletonBlock width={88} height={88} borderRadius="panel" />
      <YStack flex={1} gap={8}>
        <SkeletonBlock width="65%" height={24} />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="45%" height={12} />
      </YStack>
    </XStack>
  );
}
