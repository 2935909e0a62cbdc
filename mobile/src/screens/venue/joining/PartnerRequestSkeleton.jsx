import { YStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { ProgressStepsPlaceholder } from "../../shared/placeholders/ProgressStepsPlaceholder";
import { VenueSummaryPlaceholder } from "../../shared/placeholders/VenueSummaryPlaceholder";

export function PartnerRequestSkeleton() {
  return (
    <Skeleton>
      <YStack gap={14} paddingVertical={3}>
        <SkeletonBlock width="55%" height={30} />
        <SkeletonBlock width="80%" />
      </YStack>
      <VenueSummaryPlaceholder />
      <ContentCard>
        <ProgressStepsPlaceholder />
      </ContentCard>
    </Skeleton>
  );
}
