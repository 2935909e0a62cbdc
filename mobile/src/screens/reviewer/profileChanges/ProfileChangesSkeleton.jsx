import { XStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { ButtonPairPlaceholder } from "../../shared/placeholders/ButtonPairPlaceholder";

const CARD_COUNT = 2;

export function ProfileChangesSkeleton() {
  return (
    <Skeleton gap={12}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <ContentCard key={index} gap={16}>
          <XStack alignItems="center" justifyContent="space-between">
            <SkeletonBlock width={88} />
            <SkeletonBlock width={72} height={12} />
          </XStack>
          <SkeletonBlock width="45%" />
          <XStack justifyContent="space-around">
            <SkeletonBlock width={104} height={104} borderRadius="panel" />
            <SkeletonBlock width={104} height={104} borderRadius="panel" />
          </XStack>
          <ButtonPairPlaceholder />
        </ContentCard>
      ))}
    </Skeleton>
  );
}
