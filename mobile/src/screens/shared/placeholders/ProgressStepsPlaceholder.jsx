import { XStack, YStack } from "@tamagui/stacks";
import { SkeletonBlock } from "../../../components/base/Skeleton";
import { TextLinesPlaceholder } from "./TextLinesPlaceholder";

const TITLE_WIDTHS = ["35%", "60%", "40%"];

/** The shape of ProgressSteps, for use inside a Skeleton. */
export function ProgressStepsPlaceholder() {
  return (
    <YStack gap={20}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <XStack key={titleWidth} gap={12}>
          <SkeletonBlock width={32} height={32} borderRadius="round" />
          <TextLinesPlaceholder titleWidth={titleWidth} />
        </XStack>
      ))}
    </YStack>
  );
}
