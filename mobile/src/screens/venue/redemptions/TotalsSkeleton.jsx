import { XStack, YStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";

const LABEL_WIDTHS = [84, 56, 72];
const BAR_HEIGHTS = [24, 36, 16, 44, 60, 72, 40];

export function TotalsSkeleton() {
  return (
    <Skeleton>
      <ContentCard gap={28} paddingBottom={28}>
        <XStack justifyContent="space-between">
          {LABEL_WIDTHS.map((labelWidth) => (
            <YStack key={labelWidth} gap={8}>
              <SkeletonBlock width={44} height={22} />
              <SkeletonBlock width={labelWidth} height={12} />
            </YStack>
          ))}
        </XStack>
        <XStack alignItems="flex-end" gap={10}>
          {BAR_HEIGHTS.map((barHeight) => (
            <SkeletonBlock key={barHeight} flex={1} height={barHeight} />
          ))}
        </XStack>
      </ContentCard>
    </Skeleton>
  );
}
