import { Skeleton } from "../../../components/base/Skeleton";
import { RowGroupPlaceholder } from "../placeholders/RowGroupPlaceholder";
import { VenueSummaryPlaceholder } from "../placeholders/VenueSummaryPlaceholder";

export function VenueSkeleton() {
  return (
    <Skeleton>
      <VenueSummaryPlaceholder />
      <RowGroupPlaceholder rowCount={3} />
    </Skeleton>
  );
}
