import { XStack, YStack } from "@tamagui/stacks";
import { Skeleton, SkeletonBlock } from "../base/Skeleton";

const FACT_WIDTHS = ["60%", "45%", "70%"];

export function EventDetailSkeleton() {
  return (
    <Skeleton gap={20}>
      <SkeletonBlock height="auto" aspectRatio={2} borderRadius="card" />
      <SkeletonBlock height={30} width="75%" />
      {FACT_WIDTHS.map((width) => (
        <XStack key={width} alignItems="center" gap={12}>
          <SkeletonBlock width={40} height={40} borderRadius="input" />
          <YStack flex={1} gap={8}>
            <SkeletonBlock width={width} />
            <SkeletonBlock width="35%" height={12} />
          </YStack>
        </XStack>
      ))}
    </Skeleton>
  );
}
