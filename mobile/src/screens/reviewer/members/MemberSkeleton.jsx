import { XStack } from "@tamagui/stacks";
import { ContentCard } from "../../../components/base/ContentCard";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { PersonSummaryPlaceholder } from "../PersonSummaryPlaceholder";

const LABEL_WIDTHS = [56, 104, 116];

export function MemberSkeleton() {
  return (
    <Skeleton>
      <PersonSummaryPlaceholder />
      <ContentCard gap={20} paddingVertical={20}>
        {LABEL_WIDTHS.map((labelWidth) => (
          <XStack key={labelWidth} justifyContent="space-between">
            <SkeletonBlock width={labelWidth} />
            <SkeletonBlock width={72} />
          </XStack>
        ))}
      </ContentCard>
    </Skeleton>
  );
}
