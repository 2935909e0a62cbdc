import { formatDiscount } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { useIsTextLarge } from "../../../components/base/useIsTextLarge";
import { joinDetails } from "../../../utils/textFormats";

const TEXT_PROPS = { color: "onBright", align: "center" };

/** What staff agree to. The offer's title leads, because the line limit may cut the venue's name off. */
export function OfferPanel({ venue, offer, isCompact }) {
  const titleLineCount = useIsTextLarge() ? 3 : 2;

  return (
    <YStack
      paddingHorizontal={12}
      paddingVertical={isCompact ? 8 : 12}
      borderRadius="panel"
      backgroundColor="highlight"
    >
      <AppText variant="caption" numberOfLines={titleLineCount} {...TEXT_PROPS}>
        {joinDetails(offer.title, venue.name)}
      </AppText>
      <AppText variant={isCompact ? "heading" : "title"} {...TEXT_PROPS}>
        {formatDiscount(offer)}
      </AppText>
      {Boolean(offer.terms) && (
        <AppText variant="caption" {...TEXT_PROPS}>
          {offer.terms}
        </AppText>
      )}
    </YStack>
  );
}
