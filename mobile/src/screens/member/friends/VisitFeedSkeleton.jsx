import { XStack, YStack } from "@tamagui/stacks";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";

const ROW_COUNT = 6;

export function VisitFeedSkeleton() {
  return (
    <Skeleton gap={24}>
      <SkeletonBlock width={148} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <XStack key={index} alignItems="center" gap={12}>
          <SkeletonBlock width={44} height={44} borderRadius="round" />
          <YStack flex={1} gap={8}>
            <SkeletonBlock width={index % 2 ? "70%" : "85%"} />
            <SkeletonBlock width="50%" height={12} />
          </YStack>
          <SkeletonBlock width={48} height={48} borderRadius="input" />
        </XStack>
      ))}
    </Skeleton>
  );
}
