import { Children, Fragment } from "react";
import { ContentCard } from "./ContentCard";
import { Divider } from "./Divider";

/** A card of ListRows with a divider between them. */
export function RowGroup({ children }) {
  return (
    <ContentCard gap={0} paddingVertical={2} paddingHorizontal={14}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </ContentCard>
  );
}
