import { listOffers, VENUE_KIND_LABELS } from "@fyraften/domain";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { ContentSection } from "../../../components/base/ContentSection";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { StatusTag } from "../../../components/base/StatusTag";
import { VENUE_KIND_ICONS } from "../../../components/brand/venueKindIcons";
import { OfferSummaryCard } from "../../../components/offers/OfferSummaryCard";
import { VenueHeroLayout } from "../../../components/offers/VenueHeroLayout";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useRefreshedVenue } from "../../../state/catalog/useCatalog";
import { formatCount } from "../../../utils/textFormats";
import { ClosedDatesNotice } from "./ClosedDatesNotice";
import { FavouriteButton } from "./FavouriteButton";
import { MissingVenueScreen } from "./MissingVenueScreen";
import { VenueActions } from "./VenueActions";
import { VenueHeading } from "./VenueHeading";

export function VenueDetailScreen({ navigation, route }) {
  const { venueId } = route.params;
  const now = useCurrentTime();
  const venueQuery = useRefreshedVenue(venueId);
  const venue = venueQuery.data;

  if (!venue) {
    return (
      <MissingVenueScreen
        venueQuery={venueQuery}
        title="This venue isn't a partner right now"
        message="There are plenty more across the city."
      />
    );
  }

  const listings = listOffers([venue], now);
  return (
    <VenueHeroLayout
      venue={venue}
      onBack={navigation.goBack}
      trailing={<FavouriteButton venue={venue} />}
    >
      <VenueHeading
        venue={venue}
        badge={
          <StatusTag icon={VENUE_KIND_ICONS[venue.kind]} label={VENUE_KIND_LABELS[venue.kind]} />
        }
      />
      <OfflineBanner query={venueQuery} />
      <VenueActions venue={venue} menuUrl={venue.menuUrl} />
      <ClosedDatesNotice venue={venue} now={now} />
      {listings.length === 0 ? (
        <ContentCard variant="muted" gap={4} padding={20}>
          <AppText role="heading" variant="heading">
            No offers right now
          </AppText>
          <AppText>Tap the heart, and its next offer will show under Favourites.</AppText>
        </ContentCard>
      ) : (
        <ContentSection title={formatCount(listings.length, "offer")} gap={12}>
          {listings.map(({ offer, status }) => (
            <OfferSummaryCard
              key={offer.id}
              offer={offer}
              venue={venue}
              status={status}
              now={now}
              onPress={() => navigation.push("OfferDetail", { venueId, offerId: offer.id })}
            />
          ))}
        </ContentSection>
      )}
    </VenueHeroLayout>
  );
}
