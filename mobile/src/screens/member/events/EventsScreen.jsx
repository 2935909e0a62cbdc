import { getEventDate } from "@fyraften/domain";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useCallback, useState } from "react";
import { ChipRow } from "../../../components/base/ChipRow";
import { EmptyState } from "../../../components/base/EmptyState";
import { FilterChip } from "../../../components/base/FilterChip";
import { ListHeading } from "../../../components/base/ListHeading";
import { CardSeparator, QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { CompactEventCard } from "../../../components/events/CompactEventCard";
import { EventCardsSkeleton } from "../../../components/events/EventCardsSkeleton";
import { FeaturedEventCard } from "../../../components/events/FeaturedEventCard";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useCatalog, useInactiveVenueIds } from "../../../state/catalog/useCatalog";
import { useAttendance } from "../../../state/events/useAttendance";
import { useOwnEvents, useUpcomingEvents } from "../../../state/events/useEventLists";
import { useBlockedUserIds } from "../../../state/friends/useBlocks";
import { buildEventRows } from "../../../utils/eventListRows";
import { formatRelativeDate } from "../../../utils/textFormats";
import { ProfileButton } from "../../account/ProfileButton";

export function EventsScreen({ navigation }) {
  const [isOwnOnly, setIsOwnOnly] = useState(false);
  const now = useCurrentTime();
  const upcomingEvents = useUpcomingEvents();
  const ownEvents = useOwnEvents();
  const { data: statusByEventId } = useAttendance();
  const { data: blockedUserIds } = useBlockedUserIds();
  const { data: venues } = useCatalog();
  const inactiveVenueIds = useInactiveVenueIds();
  const openEvent = useCallback(
    (eventId) => navigation.navigate("EventDetail", { eventId }),
    [navigation]
  );

  const query = isOwnOnly ? ownEvents : upcomingEvents;
  const findVenue = (event) => venues?.find((venue) => venue.id === event.venueId);
  // A deactivated venue's events stay only for those who can still leave them.
  const isListed = (event) =>
    !inactiveVenueIds.includes(event.venueId) || statusByEventId?.[event.id];

  function renderRow({ item: { type, title, event } }) {
    if (type === "heading") return <ListHeading title={title} />;
    const cardProps = {
      event,
      ownStatus: statusByEventId?.[event.id],
      hiddenUserIds: blockedUserIds,
      onOpen: openEvent
    };
    if (type === "compact") return <CompactEventCard {...cardProps} />;
    return (
      <FeaturedEventCard
        {...cardProps}
        venue={findVenue(event)}
        dayLabel={formatRelativeDate(getEventDate(event), now)}
      />
    );
  }

  return (
    <ScreenLayout
      title="Events"
      subtitle="Tastings, talks and parties"
      headerTrailing={<ProfileButton />}
      isScrollable={false}
    >
      <QueryList
        query={query}
        rows={buildEventRows((query.data ?? []).filter(isListed), now)}
        header={
          <ChipRow>
            <FilterChip
              role="radio"
              label="All events"
              isSelected={!isOwnOnly}
              onPress={() => setIsOwnOnly(false)}
            />
            <FilterChip
              role="radio"
              label="My events"
              isSelected={isOwnOnly}
              onPress={() => setIsOwnOnly(true)}
            />
          </ChipRow>
        }
        skeleton={<EventCardsSkeleton />}
        emptyState={
          isOwnOnly ? (
            <EmptyState
              icon={CalendarDays}
              venueKind="bar"
              title="Nothing in your diary"
              message="RSVP to an event and it shows up here."
              actionLabel="See all events"
              onAction={() => setIsOwnOnly(false)}
            />
          ) : (
            <EmptyState
              icon={CalendarDays}
              venueKind="bar"
              title="No events coming up"
              message="New tastings, talks and parties show up here as venues announce them."
              actionLabel="Browse offers"
              onAction={() => navigation.navigate("Offers")}
            />
          )
        }
        renderItem={renderRow}
        getItemType={(row) => row.type}
        ItemSeparatorComponent={CardSeparator}
      />
    </ScreenLayout>
  );
}
