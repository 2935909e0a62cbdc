import { XStack, YStack } from "@tamagui/stacks";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { useOwnProfileChange } from "../../../state/profiles/useOwnProfileChange";
import { useOwnMember } from "../../../state/useOwnMember";
import { ProfileForm } from "./ProfileForm";

export function EditProfileScreen({ navigation }) {
  const memberQuery = useOwnMember();
  const changeQuery = useOwnProfileChange();
  const member = memberQuery.data;

  if (!member || changeQuery.data === undefined) {
    return (
      <ScreenLayout title="Edit profile" onBack={navigation.goBack}>
        <QueryFallback query={member ? changeQuery : memberQuery} skeleton={<FormSkeleton />} />
      </ScreenLayout>
    );
  }
  // An approval starts the form afresh, or saving would ask for the previous name and photo back.
  return (
    <ProfileForm
      key={`${member.fullName}:${member.photoUrl}`}
      member={member}
      change={changeQuery.data}
    />
  );
}

function FormSkeleton() {
  return (
    <Skeleton gap={24}>
      <XStack gap={16}>
        <SkeletonBlock width={104} height={104} borderRadius="panel" />
        <YStack flex={1} gap={8} justifyContent="center">
          <SkeletonBlock height={44} borderRadius="round" />
          <SkeletonBlock height={44} borderRadius="round" />
        </YStack>
      </XStack>
      <SkeletonBlock height={52} borderRadius="input" />
      <SkeletonBlock height={96} borderRadius="panel" />
      <SkeletonBlock height={52} borderRadius="input" />
    </Skeleton>
  );
}
