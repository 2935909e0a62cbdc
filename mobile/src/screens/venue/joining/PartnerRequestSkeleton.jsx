import { ContentCard } from "../../../components/base/ContentCard";
import { Skeleton } from "../../../components/base/Skeleton";
import { ProgressStepsPlaceholder } from "../../shared/placeholders/ProgressStepsPlaceholder";
import { VenueSummaryPlaceholder } from "../../shared/placeholders/VenueSummaryPlaceholder";

export function PartnerRequestSkeleton() {
  return (
    <Skeleton>
      <VenueSummaryPlaceholder />
      <ContentCard>
        <ProgressStepsPlaceholder />
      </ContentCard>
    </Skeleton>
  );
}
