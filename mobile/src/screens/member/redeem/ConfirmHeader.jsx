import { formatDiscount, JOB_ROLE_LABELS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { IconButton } from "../../../components/base/IconButton";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { SIZES } from "../../../theme/designTokens";
import { joinDetails } from "../../../utils/textFormats";
import { CardPhoto } from "../card/CardPhoto";
import { CardText } from "../card/CardText";
import { LiveRing, LiveTime } from "../card/LiveClock";

const MAX_SHORT_NAME_LENGTH = 18;
const LARGE_NAME_STYLE = { fontSize: 24, lineHeight: 28 };
const SMALL_NAME_STYLE = { fontSize: 14, lineHeight: 17 };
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
  const isNarrow = useIsNarrowLayout();
  const jobRole = JOB_ROLE_LABELS[member.jobRole];
  const isNameLong = member.fullName.length > MAX_SHORT_NAME_LENGTH;
  const isNameLarge = !isCompact && !isNameLong;

  return (
    <XStack alignItems="center" gap={isCompact ? 10 : 16}>
      <CardPhoto
        member={member}
        size={isCompact ? 56 : 104}
        borderRadius={isCompact ? "input" : "panel"}
      />
      <YStack flex={1} gap={isCompact ? 0 : 2}>
        <CardText
          variant={isNameLarge ? "heading" : "subhead"}
          numberOfLines={isCompact || isNarrow ? 2 : 4}
          style={[isNameLarge && LARGE_NAME_STYLE, isCompact && isNameLong && SMALL_NAME_STYLE]}
        >
          {member.fullName}
        </CardText>
        {!isCompact && <CardText color="foregroundMuted">{jobRole}</CardText>}
        <CardText variant="subhead" color="live" isTabular style={!isCompact && NUMBER_STYLE}>
          {member.memberNumber}
        </CardText>
      </YStack>
      <LiveRing size={isCompact ? 48 : 62} />
    </XStack>
  );
}

/** A compact panel leads with the offer's title, because its two lines may cut the text off. */
export function OfferPanel({ venue, offer, isCompact, hasTerms }) {
  return (
    <YStack
      paddingHorizontal={12}
      paddingVertical={isCompact ? 4 : 12}
      borderRadius="panel"
      backgroundColor="highlight"
    >
      <CardText variant="caption" color="onBright" align="center" numberOfLines={isCompact ? 2 : 3}>
        {isCompact ? joinDetails(offer.title, venue.name) : joinDetails(venue.name, offer.title)}
      </CardText>
      <CardText variant={isCompact ? "heading" : "title"} color="onBright" align="center">
        {formatDiscount(offer)}
      </CardText>
      {hasTerms && Boolean(offer.terms) && (
        <CardText variant="caption" color="onBright" align="center" numberOfLines={2}>
          {offer.terms}
        </CardText>
      )}
    </YStack>
  );
}
