import { ContentCard } from "../base/ContentCard";
import { Skeleton, SkeletonBlock } from "../base/Skeleton";
import { useCoverPhotoHeight } from "../layout/useCoverPhotoHeight";

export function EventCardsSkeleton() {
  const photoHeight = useCoverPhotoHeight();

  return (
    <Skeleton gap={12}>
      <SkeletonBlock width={90} marginTop={12} />
      {[0, 1].map((index) => (
        <ContentCard key={index} padding={0} paddingBottom={16} borderRadius="card">
          <SkeletonBlock height={photoHeight} borderRadius={0} />
          <SkeletonBlock width="60%" height={12} marginLeft={16} />
          <SkeletonBlock width="75%" height={20} marginLeft={16} />
          <SkeletonBlock width="45%" marginLeft={16} />
        </ContentCard>
      ))}
    </Skeleton>
  );
}
