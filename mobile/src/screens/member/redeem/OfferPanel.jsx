import { formatDiscount } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { AppText } from "../../../components/base/AppText";
import { joinDetails } from "../../../utils/textFormats";

const TEXT_PROPS = { color: "onBright", align: "center" };

/** What staff agree to. Nothing is truncated, so the screen scrolls when it is long. */
export function OfferPanel({ venue, offer, isCompact }) {
  return (
    <YStack
      paddingHorizontal={12}
      paddingVertical={isCompact ? 8 : 12}
      borderRadius="panel"
      backgroundColor="highlight"
    >
      <AppText variant="caption" {...TEXT_PROPS}>
        {joinDetails(venue.name, offer.title)}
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
