import { XStack, YStack } from "@tamagui/stacks";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";

export function ConfirmSkeleton() {
  return (
    <Skeleton gap={12}>
      <XStack alignItems="center" gap={16}>
        <SkeletonBlock width={104} height={104} borderRadius="panel" />
        <YStack flex={1} gap={10}>
          <SkeletonBlock width="80%" height={24} />
          <SkeletonBlock width="45%" />
          <SkeletonBlock width="60%" height={20} />
        </YStack>
      </XStack>
      <SkeletonBlock height={94} borderRadius="panel" />
    </Skeleton>
  );
}
