import { formatDiscount, formatOfferBadge, formatTodayHours } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import { AppText } from "../base/AppText";
import { ContentCard } from "../base/ContentCard";
import { DiscountTag } from "./DiscountTag";
import { OfferBadge } from "./OfferBadge";
import { OfferHours } from "./OfferHours";

/** One of a venue's offers, for a screen that already shows the venue. */
export function OfferSummaryCard({ offer, venue, status, now, onPress }) {
  const badgeText = formatOfferBadge(status, now);
  const hoursText = formatTodayHours(offer, venue, now);
  const label = [offer.title, formatDiscount(offer), badgeText, hoursText].join(", ");

  return (
    <ContentCard gap={8} label={label} onPress={onPress}>
      <XStack
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        columnGap={12}
        rowGap={4}
      >
        <AppText variant="subhead">{offer.title}</AppText>
        <DiscountTag label={formatDiscount(offer)} />
      </XStack>
      {Boolean(offer.description) && (
        <AppText color="foregroundMuted" numberOfLines={2}>
          {offer.description}
        </AppText>
      )}
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={8}>
        <OfferBadge isLive={status.isLive} label={badgeText} />
        <OfferHours hoursText={hoursText} />
      </XStack>
    </ContentCard>
  );
}
