import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import { useCallback, useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { ChipRow } from "../../../components/base/ChipRow";
import { EmptyState } from "../../../components/base/EmptyState";
import { FilterChip } from "../../../components/base/FilterChip";
import { ListHeading } from "../../../components/base/ListHeading";
import { CardSeparator, QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { CompactEventCard } from "../../../components/events/CompactEventCard";
import { useHasRoomForIllustration } from "../../../components/layout/useHasRoomForIllustration";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useVenueEvents } from "../../../state/events/useEventLists";
import { useActiveVenue, useActiveVenueId } from "../../../state/useActiveVenue";
import { buildEventRows } from "../../../utils/eventListRows";
import { ProfileButton } from "../../account/ProfileButton";
import { buildPastEventRows } from "./buildPastEventRows";
import { VenueEventsSkeleton } from "./VenueEventsSkeleton";

const PERIODS = {
  upcoming: {
    label: "Upcoming",
    emptyTitle: "No events coming up",
    emptyMessage:
      "Host a tasting, a talk or a party, and fill a quiet night with people from the trade."
  },
  past: {
    label: "Past",
    emptyTitle: "No past events",
    emptyMessage: "Events move here when they end, with their guest lists."
  }
};

export function VenueEventsScreen({ navigation }) {
  const [period, setPeriod] = useState("upcoming");
  const { data: venue } = useActiveVenue();

  return (
    <ScreenLayout
      title="Events"
      subtitle={venue?.name}
      headerTrailing={<ProfileButton />}
      isScrollable={false}
      footer={
        <ActionButton
          label="New event"
          icon={Plus}
          onPress={() => navigation.navigate("EventEditor")}
        />
      }
    >
      <VenueEventList
        key={period}
        navigation={navigation}
        period={period}
        onPeriodChange={setPeriod}
      />
    </ScreenLayout>
  );
}

function VenueEventList({ navigation, period, onPeriodChange }) {
  const now = useCurrentTime();
  const hasRoomForIllustration = useHasRoomForIllustration();
  const query = useVenueEvents(useActiveVenueId(), period);
  const openEvent = useCallback(
    (eventId) => navigation.navigate("VenueEventDetail", { eventId }),
    [navigation]
  );
  const events = query.data ?? [];
  const isPast = period === "past";

  return (
    <QueryList
      query={query}
      rows={isPast ? buildPastEventRows(events) : buildEventRows(events, now)}
      header={
        <ChipRow>
          {Object.entries(PERIODS).map(([option, { label }]) => (
            <FilterChip
              key={option}
              role="radio"
              label={label}
              isSelected={option === period}
              onPress={() => onPeriodChange(option)}
            />
          ))}
        </ChipRow>
      }
      skeleton={<VenueEventsSkeleton />}
      hasFallbackIllustration={hasRoomForIllustration}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          venueKind="bar"
          title={PERIODS[period].emptyTitle}
          message={PERIODS[period].emptyMessage}
        />
      }
      renderItem={({ item: { title, event } }) =>
        event ? (
          <CompactEventCard event={event} hasVenueName={false} isPast={isPast} onOpen={openEvent} />
        ) : (
          <ListHeading title={title} />
        )
      }
      getItemType={(row) => (row.event ? "event" : "heading")}
      ItemSeparatorComponent={CardSeparator}
    />
  );
}
