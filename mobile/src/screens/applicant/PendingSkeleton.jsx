import { XStack, YStack } from "@tamagui/stacks";
import { ContentCard } from "../../components/base/ContentCard";
import { Divider } from "../../components/base/Divider";
import { Skeleton, SkeletonBlock } from "../../components/base/Skeleton";
import { ProgressStepsPlaceholder } from "../shared/placeholders/ProgressStepsPlaceholder";
import { TextLinesPlaceholder } from "../shared/placeholders/TextLinesPlaceholder";
import { useIllustrationHeight } from "../shared/useIllustrationHeight";

export function PendingSkeleton() {
  const illustrationHeight = useIllustrationHeight();

  return (
    <Skeleton>
      <ContentCard padding={0} gap={0} borderRadius="card">
        <SkeletonBlock height={illustrationHeight} borderRadius={0} />
        <YStack padding={16} gap={16}>
          <XStack alignItems="center" gap={12}>
            <SkeletonBlock width={56} height={56} borderRadius="round" />
            <TextLinesPlaceholder />
          </XStack>
          <Divider />
          <XStack alignItems="center" justifyContent="space-between">
            <SkeletonBlock width={56} />
            <SkeletonBlock width={88} height={26} borderRadius="round" />
          </XStack>
          <ProgressStepsPlaceholder />
        </YStack>
      </ContentCard>
    </Skeleton>
  );
}
