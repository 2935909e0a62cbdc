import { Skeleton } from "../../components/base/Skeleton";
import { RowGroupPlaceholder } from "./placeholders/RowGroupPlaceholder";

/** Stands in for a RowGroup of people, such as a venue's staff. */
export function PeopleSkeleton() {
  return (
    <Skeleton>
      <RowGroupPlaceholder rowCount={2} leadingRadius="round" />
    </Skeleton>
  );
}
