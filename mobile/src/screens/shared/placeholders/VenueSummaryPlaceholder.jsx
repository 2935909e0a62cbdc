import { XStack, YStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { SkeletonBlock } from "../../../components/base/Skeleton";
import { useCoverPhotoHeight } from "../../../components/layout/useCoverPhotoHeight";

/** The shape of a VenueSummaryCard, for use inside a Skeleton. */
export function VenueSummaryPlaceholder() {
  const photoHeight = useCoverPhotoHeight();
  return (
    <ContentCard padding={0} gap={0}>
      <SkeletonBlock height={photoHeight} borderRadius={0} />
      <YStack padding={16} gap={12}>
        <XStack alignItems="center" justifyContent="space-between">
          <SkeletonBlock width="45%" height={22} />
          <SkeletonBlock width={96} height={26} borderRadius="round" />
        </XStack>
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="50%" />
      </YStack>
    </ContentCard>
  );
}
