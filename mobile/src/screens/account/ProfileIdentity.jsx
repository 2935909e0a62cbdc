import { JOB_ROLE_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../components/base/AppText";
import { Avatar } from "../../components/base/Avatar";
import { hasLongName } from "../../utils/hasLongName";
import { joinDetails } from "../../utils/textFormats";

/** The member's photo, name and work, or only `email` for someone without a card. */
export function ProfileIdentity({ member, email }) {
  return (
    <XStack alignItems="center" gap={16}>
      <Avatar fullName={member?.fullName ?? email} photoUrl={member?.photoUrl} size={72} />
      <YStack flex={1}>
        {member ? (
          <>
            <AppText variant={hasLongName(member) ? "subhead" : "heading"}>
              {member.fullName}
            </AppText>
            <AppText color="foregroundMuted">
              {joinDetails(JOB_ROLE_LABELS[member.jobRole], member.workplace)}
            </AppText>
            <AppText variant="captionStrong" color="foregroundMuted" isTabular>
              {member.memberNumber}
            </AppText>
          </>
        ) : (
          <>
            <AppText variant="caption" color="foregroundMuted">
              Signed in as
            </AppText>
            <AppText variant="subhead">{email}</AppText>
          </>
        )}
      </YStack>
    </XStack>
  );
}
