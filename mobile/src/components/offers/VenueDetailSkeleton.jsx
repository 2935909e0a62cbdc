import { XStack } from "@tamagui/stacks";
import { Skeleton, SkeletonBlock } from "../base/Skeleton";
import { useCoverPhotoHeight } from "../layout/useCoverPhotoHeight";

const WEEKDAY_COUNT = 7;

export function VenueDetailSkeleton() {
  const photoHeight = useCoverPhotoHeight();

  return (
    <Skeleton>
      <SkeletonBlock height={photoHeight} borderRadius="card" />
      <XStack justifyContent="space-between">
        <SkeletonBlock width="55%" height={28} />
        <SkeletonBlock width={84} height={28} borderRadius="round" />
      </XStack>
      <SkeletonBlock width="75%" />
      <SkeletonBlock height={76} borderRadius="panel" />
      {Array.from({ length: WEEKDAY_COUNT }, (_, index) => (
        <XStack key={index} gap={12}>
          <SkeletonBlock width={28} height={10} />
          <SkeletonBlock flex={1} height={10} />
          <SkeletonBlock width={76} height={10} />
        </XStack>
      ))}
    </Skeleton>
  );
}
