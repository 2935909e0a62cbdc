import { XStack } from "@tamagui/stacks";
import { RowGroup } from "../../../components/base/RowGroup";
import { SkeletonBlock } from "../../../components/base/Skeleton";
import { TextLinesPlaceholder } from "./TextLinesPlaceholder";

/** The shape of a RowGroup, for use inside a Skeleton. */
export function RowGroupPlaceholder({ rowCount, leadingRadius = "input" }) {
  return (
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <XStack key={index} alignItems="center" gap={12} paddingVertical={10}>
          <SkeletonBlock width={40} height={40} borderRadius={leadingRadius} />
          <TextLinesPlaceholder titleWidth={index % 2 ? "40%" : "55%"} />
        </XStack>
      ))}
    </RowGroup>
  );
}
