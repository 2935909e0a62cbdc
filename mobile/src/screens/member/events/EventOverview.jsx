import { isEventOpen } from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import MapPin from "lucide-react-native/icons/map-pin";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { ListRow } from "../../../components/base/ListRow";
import { ClosedEventBanner } from "../../../components/events/ClosedEventBanner";
import { EventFacts } from "../../../components/events/EventFacts";
import { EventPhoto } from "../../../components/events/EventPhoto";
import { useRefreshedVenue } from "../../../state/catalog/useCatalog";
import { useShareCalendarFile } from "../../../state/events/useEventActions";

const MAX_TITLE_LENGTH = 40;

export function EventOverview({ event, now }) {
  const navigation = useNavigation();
  // The host can have joined since the last catalog sync.
  const { data: venue } = useRefreshedVenue(event.venueId);
  const calendarSharing = useShareCalendarFile(event.id);

  return (
    <>
      <ClosedEventBanner event={event} now={now} />
      <EventPhoto event={event} venue={venue} aspectRatio={2} borderRadius="card" />
      <AppText
        role="heading"
        variant={event.title.length > MAX_TITLE_LENGTH ? "heading" : "title"}
        style={{ marginTop: 4 }}
      >
        {event.title}
      </AppText>
      <EventFacts event={event} now={now}>
        <ListRow
          icon={MapPin}
          title={event.venueName}
          subtitle={venue?.address}
          onPress={venue && (() => navigation.navigate("VenueDetail", { venueId: venue.id }))}
        />
      </EventFacts>
      {event.description !== "" && <AppText>{event.description}</AppText>}
      {isEventOpen(event, now) && (
        <ActionButton
          label="Add to calendar"
          icon={CalendarPlus}
          variant="quiet"
          isCompact
          isLoading={calendarSharing.isPending}
          onPress={() => calendarSharing.mutate()}
        />
      )}
      <FailureBanner error={calendarSharing.error} />
    </>
  );
}
