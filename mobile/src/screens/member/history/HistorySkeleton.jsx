import { XStack, YStack } from "@tamagui/stacks";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";

const ROW_COUNT = 5;

export function HistorySkeleton() {
  return (
    <Skeleton gap={20}>
      <SkeletonBlock height={72} borderRadius="panel" />
      <SkeletonBlock width={112} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <XStack key={index} gap={12}>
          <SkeletonBlock width={56} height={56} borderRadius="input" />
          <YStack flex={1} gap={8}>
            <SkeletonBlock width="60%" />
            <SkeletonBlock width="85%" height={12} />
            <SkeletonBlock width="45%" height={12} />
          </YStack>
          <SkeletonBlock width={44} />
        </XStack>
      ))}
    </Skeleton>
  );
}
