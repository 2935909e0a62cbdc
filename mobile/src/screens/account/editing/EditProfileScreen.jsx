import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useOwnProfileChange } from "../../../state/profiles/useOwnProfileChange";
import { useOwnMember } from "../../../state/useOwnMember";
import { ProfileForm } from "./ProfileForm";
import { ProfileFormSkeleton } from "./ProfileFormSkeleton";

export function EditProfileScreen({ navigation }) {
  const memberQuery = useOwnMember();
  const changeQuery = useOwnProfileChange();
  const member = memberQuery.data;

  if (!member || changeQuery.data === undefined) {
    return (
      <ScreenLayout title="Edit profile" onBack={navigation.goBack}>
        <QueryFallback
          query={member ? changeQuery : memberQuery}
          skeleton={<ProfileFormSkeleton />}
        />
      </ScreenLayout>
    );
  }
  // An approval starts the form afresh, or saving would ask for the previous name and photo back.
  return (
    <ProfileForm
      key={`${member.fullName}:${member.photoUrl}`}
      member={member}
      change={changeQuery.data}
      banner={<OfflineBanner query={memberQuery} />}
    />
  );
}
