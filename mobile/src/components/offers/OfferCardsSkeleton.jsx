import { XStack, YStack } from "@tamagui/stacks";
import { ContentCard } from "../base/ContentCard";
import { Skeleton, SkeletonBlock } from "../base/Skeleton";
import { useCoverPhotoHeight } from "../layout/useCoverPhotoHeight";

const CARD_COUNT = 3;

export function OfferCardsSkeleton() {
  const photoHeight = useCoverPhotoHeight();
  return (
    <Skeleton gap={12}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <ContentCard key={index} padding={0} gap={0} borderRadius="card">
          <SkeletonBlock height={photoHeight} borderRadius={0} />
          <YStack gap={10} padding={18}>
            <XStack justifyContent="space-between">
              <SkeletonBlock width="45%" height={20} />
              <SkeletonBlock width={76} height={20} />
            </XStack>
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="40%" height={12} />
          </YStack>
        </ContentCard>
      ))}
    </Skeleton>
  );
}
