import { YStack } from "@tamagui/stacks";
import { Skeleton, SkeletonBlock } from "../../components/base/Skeleton";

const LABEL_WIDTHS = [72, 120, 96, 140];

export function FormSkeleton() {
  return (
    <Skeleton gap={20}>
      {LABEL_WIDTHS.map((labelWidth) => (
        <YStack key={labelWidth} gap={8}>
          <SkeletonBlock width={labelWidth} height={14} />
          <SkeletonBlock height={52} borderRadius="input" />
        </YStack>
      ))}
    </Skeleton>
  );
}
