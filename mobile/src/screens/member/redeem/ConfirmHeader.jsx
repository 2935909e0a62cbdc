import { formatDiscount, JOB_ROLE_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { AppText } from "../../../components/base/AppText";
import { IconButton } from "../../../components/base/IconButton";
import { SIZES } from "../../../theme/designTokens";
import { joinDetails } from "../../../utils/textFormats";
import { CardPhoto } from "../card/CardPhoto";
import { LiveRing, LiveTime } from "../card/LiveClock";

const MAX_LARGE_NAME_LENGTH = 22;
const LARGE_NAME_STYLE = { fontSize: 24, lineHeight: 28 };
const TIME_STYLE = { fontSize: 20, lineHeight: 26 };
const NUMBER_STYLE = { fontSize: 19, lineHeight: 26 };

export function ConfirmTopBar({ isCloseDisabled, onClose }) {
  return (
    <XStack alignItems="center" paddingRight={SIZES.touchTarget}>
      <IconButton
        icon={X}
        label="Close"
        variant="filled"
        isDisabled={isCloseDisabled}
        onPress={onClose}
      />
      <LiveTime variant="subhead" flex={1} style={TIME_STYLE} />
    </XStack>
  );
}

export function MemberIdentity({ member, isCompact }) {
  const jobRole = JOB_ROLE_LABELS[member.jobRole];
  const isNameLarge = !isCompact && member.fullName.length <= MAX_LARGE_NAME_LENGTH;

  return (
    <XStack alignItems="center" gap={isCompact ? 10 : 16}>
      <CardPhoto
        member={member}
        size={isCompact ? 56 : 104}
        borderRadius={isCompact ? "input" : "panel"}
      />
      <YStack flex={1} gap={isCompact ? 0 : 2}>
        <AppText
          variant={isNameLarge ? "heading" : "subhead"}
          numberOfLines={isCompact ? 2 : 4}
          style={isNameLarge && LARGE_NAME_STYLE}
        >
          {member.fullName}
        </AppText>
        {!isCompact && <AppText color="foregroundMuted">{jobRole}</AppText>}
        <AppText variant="subhead" color="live" isTabular style={!isCompact && NUMBER_STYLE}>
          {member.memberNumber}
        </AppText>
      </YStack>
      <LiveRing size={isCompact ? 48 : 62} />
    </XStack>
  );
}

export function OfferPanel({ venue, offer, isCompact }) {
  return (
    <YStack
      paddingHorizontal={12}
      paddingVertical={isCompact ? 4 : 12}
      borderRadius="panel"
      backgroundColor="highlight"
    >
      <AppText variant="caption" color="onBright" align="center">
        {joinDetails(venue.name, offer.title)}
      </AppText>
      <AppText variant={isCompact ? "heading" : "title"} color="onBright" align="center">
        {formatDiscount(offer)}
      </AppText>
      {Boolean(offer.terms) && (
        <AppText
          variant="caption"
          color="onBright"
          align="center"
          numberOfLines={isCompact ? 1 : 2}
        >
          {offer.terms}
        </AppText>
      )}
    </YStack>
  );
}
