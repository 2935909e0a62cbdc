import {
  formatDiscount,
  formatOfferBadge,
  formatTodayHours,
  getOfferStatus
} from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { preventLineBreaks } from "../../utils/preventLineBreaks";
import { joinDetails } from "../../utils/textFormats";
import { AppText } from "../base/AppText";
import { ContentCard } from "../base/ContentCard";
import { VenuePhoto } from "../brand/VenuePhoto";
import { useCoverPhotoHeight } from "../layout/useCoverPhotoHeight";
import { useIsNarrowLayout } from "../layout/useIsNarrowLayout";
import { DiscountTag } from "./DiscountTag";
import { OfferBadge } from "./OfferBadge";
import { OfferHours } from "./OfferHours";

/** An offer as members see it at `now`. With `onPress` it is a button. */
export function OfferCard({ offer, venue, now, discountText, onPress }) {
  const status = getOfferStatus(offer, venue, now);
  return (
    <OfferCardLayout
      offer={offer}
      venue={venue}
      discountText={discountText}
      isLive={status.isLive}
      badgeText={formatOfferBadge(status, now)}
      hoursText={formatTodayHours(offer, venue, now)}
      onPress={onPress}
    />
  );
}

/** Takes what depends on the time as text, so that a list can skip the cards that did not change. */
export function OfferCardLayout(props) {
  const { offer, venue, isLive, badgeText, hoursText, distanceText, onPress } = props;
  const { discountText = formatDiscount(offer) } = props;
  const photoHeight = useCoverPhotoHeight();
  // In a narrow card the discount sits beside the offer's title, so that the name keeps its line.
  const isNarrow = useIsNarrowLayout();
  const details = joinDetails(venue.neighbourhood, venue.cuisines[0], distanceText);
  const label = [venue.name, offer.title, discountText, badgeText, hoursText, details];

  return (
    <ContentCard padding={0} gap={0} borderRadius="card" label={label.join(", ")} onPress={onPress}>
      <VenuePhoto venue={venue} height={photoHeight}>
        <YStack position="absolute" top={12} left={12} right={60}>
          <OfferBadge isLive={isLive} label={badgeText} inactiveTone="plain" />
        </YStack>
      </VenuePhoto>
      <YStack gap={2} paddingHorizontal={18} paddingTop={12} paddingBottom={16}>
        <XStack
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap={12}
          rowGap={4}
        >
          <AppText variant="heading" numberOfLines={2}>
            {venue.name}
          </AppText>
          {!isNarrow && <DiscountTag label={discountText} />}
        </XStack>
        <XStack
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap={8}
          rowGap={4}
        >
          <AppText numberOfLines={2}>{offer.title}</AppText>
          {isNarrow && <DiscountTag label={discountText} />}
        </XStack>
        <XStack flexWrap="wrap" justifyContent="space-between" columnGap={12} rowGap={2}>
          <AppText variant="caption" color="foregroundMuted">
            {preventLineBreaks(details)}
          </AppText>
          <OfferHours hoursText={hoursText} />
        </XStack>
      </YStack>
    </ContentCard>
  );
}
