import { Theme } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { Wordmark } from "../../../components/brand/Wordmark";
import { useIsShortLayout } from "../../../components/layout/useIsShortLayout";

export function MemberCardSkeleton() {
  const photoSize = useIsShortLayout() ? 112 : 200;

  return (
    <Theme name="night">
      <YStack gap={12} padding={20} borderRadius="card" backgroundColor="memberCard">
        <Wordmark />
        <Skeleton gap={12}>
          <YStack alignItems="center" gap={12}>
            <SkeletonBlock width={photoSize} height={photoSize} borderRadius="round" />
            <SkeletonBlock width="55%" height={26} />
            <SkeletonBlock width="30%" />
          </YStack>
          <XStack justifyContent="space-between" marginTop={12}>
            <SkeletonBlock width="38%" height={36} />
            <SkeletonBlock width="38%" height={36} />
          </XStack>
        </Skeleton>
      </YStack>
    </Theme>
  );
}
