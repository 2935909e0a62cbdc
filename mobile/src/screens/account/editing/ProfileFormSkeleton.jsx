import { XStack, YStack } from "@tamagui/stacks";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";

const CHIP_WIDTHS = [64, 112, 80, 82, 102, 94, 72];

export function ProfileFormSkeleton() {
  return (
    <Skeleton gap={24}>
      <FieldSkeleton>
        <XStack gap={16}>
          <SkeletonBlock width={104} height={104} borderRadius="panel" />
          <YStack flex={1} gap={8} justifyContent="center">
            <SkeletonBlock height={44} borderRadius="round" />
            <SkeletonBlock height={44} borderRadius="round" />
          </YStack>
        </XStack>
      </FieldSkeleton>
      <FieldSkeleton>
        <SkeletonBlock height={52} borderRadius="input" />
      </FieldSkeleton>
      <FieldSkeleton>
        <XStack flexWrap="wrap" gap={8}>
          {CHIP_WIDTHS.map((width) => (
            <SkeletonBlock key={width} width={width} height={44} borderRadius="round" />
          ))}
        </XStack>
      </FieldSkeleton>
      <FieldSkeleton>
        <SkeletonBlock height={52} borderRadius="input" />
      </FieldSkeleton>
    </Skeleton>
  );
}

function FieldSkeleton({ children }) {
  return (
    <YStack gap={10}>
      <SkeletonBlock width={72} height={14} />
      {children}
    </YStack>
  );
}
