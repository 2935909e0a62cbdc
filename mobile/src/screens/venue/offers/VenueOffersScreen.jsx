import Plus from "lucide-react-native/icons/plus";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useVenueOffers } from "../../../state/dashboard/useVenueOffers";
import { useActiveVenue } from "../../../state/useActiveVenue";
import { joinDetails } from "../../../utils/textFormats";
import { ProfileButton } from "../../account/ProfileButton";
import { SetupChecklist } from "../joining/SetupChecklist";
import { groupOffers } from "./groupOffers";
import { VenueOfferCard } from "./VenueOfferCard";
import { VenueOffersSkeleton } from "./VenueOffersSkeleton";

export function VenueOffersScreen({ navigation }) {
  const now = useCurrentTime();
  const venueQuery = useActiveVenue();
  const offersQuery = useVenueOffers();
  const venue = venueQuery.data;

  // The key stops a recycled cell from keeping another offer's failure.
  function renderItem({ item }) {
    if (!item.offer) return <GroupHeading {...item} />;
    return <VenueOfferCard key={item.id} offer={item.offer} venue={venue} now={now} />;
  }

  return (
    <ScreenLayout
      title="Offers"
      subtitle={venue?.name}
      headerTrailing={<ProfileButton />}
      isScrollable={false}
      footer={
        <ActionButton
          icon={Plus}
          label="New offer"
          onPress={() => navigation.navigate("OfferEditor")}
        />
      }
    >
      <QueryList
        query={venue ? offersQuery : venueQuery}
        rows={venue && offersQuery.data ? groupOffers(offersQuery.data, venue, now) : []}
        getItemType={getItemType}
        renderItem={renderItem}
        header={<SetupChecklist />}
        skeleton={<VenueOffersSkeleton />}
        emptyState={
          <EmptyState
            icon={TicketPercent}
            venueKind={venue?.kind}
            title="No offers yet"
            message="Give the trade a reason to come by."
          />
        }
      />
    </ScreenLayout>
  );
}

function GroupHeading({ title, offerCount }) {
  return (
    <AppText role="heading" variant="subhead" style={{ paddingTop: 4, paddingBottom: 8 }}>
      {joinDetails(title, offerCount)}
    </AppText>
  );
}

function getItemType(item) {
  return item.offer ? "offer" : "heading";
}
