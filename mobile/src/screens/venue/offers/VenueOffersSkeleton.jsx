import { XStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { SIZES } from "../../../theme/designTokens";

const CARD_COUNT = 3;

export function VenueOffersSkeleton() {
  return (
    <Skeleton gap={12}>
      <SkeletonBlock width={110} marginTop={6} />
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <ContentCard key={index} padding={14}>
          <XStack justifyContent="space-between">
            <SkeletonBlock width={84} height={26} borderRadius="round" />
            <SkeletonBlock width={84} height={26} />
          </XStack>
          <SkeletonBlock width="65%" height={20} />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock height={SIZES.touchTarget} borderRadius="round" />
        </ContentCard>
      ))}
    </Skeleton>
  );
}
