import { YStack } from "@tamagui/stacks";
import { SkeletonBlock } from "../../../components/base/Skeleton";

/** The shape of a title above a caption, in a row inside a Skeleton. */
export function TextLinesPlaceholder({ titleWidth = "50%" }) {
  return (
    <YStack flex={1} gap={8}>
      <SkeletonBlock width={titleWidth} />
      <SkeletonBlock width="70%" height={12} />
    </YStack>
  );
}
