import { JOB_ROLE_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { CardPhoto } from "../card/CardPhoto";
import { LiveRing } from "../card/LiveClock";

const MAX_SHORT_NAME_LENGTH = 18;
const LARGE_NAME_STYLE = { fontSize: 24, lineHeight: 28 };
const NUMBER_STYLE = { fontSize: 19, lineHeight: 26 };

export function MemberIdentity({ member, isCompact }) {
  return isCompact ? <CompactIdentity member={member} /> : <RegularIdentity member={member} />;
}

function RegularIdentity({ member }) {
  const isNameShort = member.fullName.length <= MAX_SHORT_NAME_LENGTH;

  return (
    <XStack alignItems="center" gap={16}>
      <CardPhoto member={member} size={104} borderRadius="panel" />
      <YStack flex={1} gap={2}>
        <AppText
          variant={isNameShort ? "heading" : "subhead"}
          numberOfLines={3}
          style={isNameShort && LARGE_NAME_STYLE}
        >
          {member.fullName}
        </AppText>
        <AppText color="foregroundMuted">{JOB_ROLE_LABELS[member.jobRole]}</AppText>
        <AppText variant="subhead" color="live" isTabular style={NUMBER_STYLE}>
          {member.memberNumber}
        </AppText>
      </YStack>
      <LiveRing size={62} />
    </XStack>
  );
}

function CompactIdentity({ member }) {
  const isNameShort = member.fullName.length <= MAX_SHORT_NAME_LENGTH;

  return (
    <XStack alignItems="center" gap={12}>
      <CardPhoto member={member} size={68} borderRadius="input" />
      <YStack flex={1}>
        <AppText variant={isNameShort ? "heading" : "bodyStrong"} numberOfLines={2}>
          {member.fullName}
        </AppText>
        <XStack flexWrap="wrap" columnGap={8}>
          <AppText variant="bodyStrong" color="live" isTabular>
            {member.memberNumber}
          </AppText>
          <AppText color="foregroundMuted">{JOB_ROLE_LABELS[member.jobRole]}</AppText>
        </XStack>
      </YStack>
    </XStack>
  );
}
