import {
  formatCalendarDate,
  formatOfferBadge,
  formatOfferEnd,
  getOfferStatus,
  hasOfferEnded
} from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import Info from "lucide-react-native/icons/info";
import { AppText } from "../../../components/base/AppText";
import { ContentSection } from "../../../components/base/ContentSection";
import { Divider } from "../../../components/base/Divider";
import { Icon } from "../../../components/base/Icon";
import { ListRow } from "../../../components/base/ListRow";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { VENUE_KIND_ICONS } from "../../../components/brand/venueKindIcons";
import { OfferBadge } from "../../../components/offers/OfferBadge";
import { SavingPanel } from "../../../components/offers/SavingPanel";
import { VenueHeroLayout } from "../../../components/offers/VenueHeroLayout";
import { WeeklyScheduleChart } from "../../../components/offers/WeeklyScheduleChart";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useRefreshedVenue } from "../../../state/catalog/useCatalog";
import { ClosedDatesNotice } from "./ClosedDatesNotice";
import { FavouriteButton } from "./FavouriteButton";
import { MissingVenueScreen } from "./MissingVenueScreen";
import { UseOfferFooter } from "./UseOfferFooter";
import { VenueActions } from "./VenueActions";
import { VenueHeading } from "./VenueHeading";

export function OfferDetailScreen({ navigation, route }) {
  const { venueId, offerId } = route.params;
  const now = useCurrentTime();
  const venueQuery = useRefreshedVenue(venueId);
  const venue = venueQuery.data;
  const offer = venue?.offers.find(({ id }) => id === offerId);

  if (!offer || hasOfferEnded(offer, venue, now)) {
    return (
      <MissingVenueScreen
        venueQuery={venueQuery}
        title="This offer isn't running"
        message="The venue has paused or ended it."
      />
    );
  }

  const status = getOfferStatus(offer, venue, now);
  return (
    <VenueHeroLayout
      venue={venue}
      onBack={navigation.goBack}
      trailing={<FavouriteButton venue={venue} />}
      footer={<UseOfferFooter offer={offer} venue={venue} status={status} now={now} />}
    >
      <VenueHeading
        venue={venue}
        badge={<OfferBadge isLive={status.isLive} label={formatOfferBadge(status, now)} />}
      />
      <OfflineBanner query={venueQuery} />
      <SavingPanel offer={offer} />
      {Boolean(offer.terms) && <OfferTerms terms={offer.terms} />}
      <ClosedDatesNotice venue={venue} now={now} />
      <ScheduleSection offer={offer} status={status} now={now} />
      <VenueActions venue={venue} menuUrl={offer.menuUrl ?? venue.menuUrl} />
      {Boolean(offer.description) && (
        <ContentSection title="About this offer" gap={2}>
          <AppText color="foregroundMuted">{offer.description}</AppText>
        </ContentSection>
      )}
      <Divider />
      <ListRow
        icon={VENUE_KIND_ICONS[venue.kind]}
        title={`More from ${venue.name}`}
        subtitle={venue.address}
        onPress={() => navigation.navigate("VenueDetail", { venueId }, { pop: true })}
      />
    </VenueHeroLayout>
  );
}

function ScheduleSection({ offer, status, now }) {
  return (
    <ContentSection
      title="When it runs"
      gap={12}
      trailing={status.isLive && <AppText variant="label">{formatOfferEnd(status)}</AppText>}
    >
      <WeeklyScheduleChart schedules={offer.schedules} now={now} isLive={status.isLive} />
      {Boolean(offer.endDate) && (
        <AppText variant="caption" color="foregroundMuted">
          Last day: {formatCalendarDate(offer.endDate, "EEEE d MMMM yyyy")}
        </AppText>
      )}
    </ContentSection>
  );
}

function OfferTerms({ terms }) {
  return (
    <XStack accessible aria-label={`Terms: ${terms}`} alignItems="center" gap={6} marginTop={-6}>
      <Icon icon={Info} size={16} color="foregroundMuted" />
      <AppText variant="caption" color="foregroundMuted" flex={1}>
        {terms}
      </AppText>
    </XStack>
  );
}
