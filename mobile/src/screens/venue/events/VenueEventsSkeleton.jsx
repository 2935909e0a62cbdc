import { XStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { TextLinesPlaceholder } from "../../shared/placeholders/TextLinesPlaceholder";

const TITLE_WIDTHS = ["80%", "45%", "60%"];

export function VenueEventsSkeleton() {
  return (
    <Skeleton gap={12}>
      <SkeletonBlock width={110} marginTop={12} />
      {TITLE_WIDTHS.map((titleWidth) => (
        <ContentCard key={titleWidth} padding={12} gap={10}>
          <XStack alignItems="center" gap={12}>
            <SkeletonBlock width={52} height={54} borderRadius="input" />
            <TextLinesPlaceholder titleWidth={titleWidth} />
          </XStack>
          <XStack alignItems="center" gap={8}>
            <SkeletonBlock width={68} height={28} borderRadius="round" />
            <SkeletonBlock width={64} height={12} />
          </XStack>
        </ContentCard>
      ))}
    </Skeleton>
  );
}
