import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";

export function VenueSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={230} borderRadius="panel" />
      <SkeletonBlock height={72} borderRadius="panel" />
      <SkeletonBlock height={190} borderRadius="panel" />
    </Skeleton>
  );
}
