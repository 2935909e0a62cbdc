import { XStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { ButtonPairPlaceholder } from "../../shared/placeholders/ButtonPairPlaceholder";
import { TextLinesPlaceholder } from "../../shared/placeholders/TextLinesPlaceholder";

export function ReportsSkeleton({ cardCount = 3 }) {
  return (
    <Skeleton gap={12}>
      {Array.from({ length: cardCount }, (_, index) => (
        <ContentCard key={index} gap={16}>
          <XStack gap={12}>
            <TextLinesPlaceholder />
            <SkeletonBlock width={72} />
          </XStack>
          <SkeletonBlock width="90%" />
          <ButtonPairPlaceholder />
        </ContentCard>
      ))}
    </Skeleton>
  );
}
