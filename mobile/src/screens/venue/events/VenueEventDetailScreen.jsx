import { EVENT_KIND_LABELS, isEventOpen } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { StatusTag } from "../../../components/base/StatusTag";
import { ClosedEventBanner } from "../../../components/events/ClosedEventBanner";
import { EventFacts } from "../../../components/events/EventFacts";
import { EVENT_KIND_ICONS } from "../../../components/events/eventKindIcons";
import { GuestList } from "../../../components/events/GuestList";
import { PersonRow } from "../../../components/members/PersonRow";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useEvent } from "../../../state/events/useEvent";
import { useGuestList } from "../../../state/events/useGuestList";
import { CancelEventSheet } from "./CancelEventSheet";

export function VenueEventDetailScreen({ navigation, route }) {
  const { eventId } = route.params;
  const [isCancelling, setIsCancelling] = useState(false);
  const now = useCurrentTime();
  const eventQuery = useEvent(eventId);
  const guestQuery = useGuestList(eventId);
  const event = eventQuery.data;
  const isOpen = Boolean(event) && isEventOpen(event, now);

  const actions = (
    <XStack gap={8}>
      <ActionButton
        label="Cancel event"
        variant="secondary"
        onPress={() => setIsCancelling(true)}
      />
      <ActionButton
        label="Edit"
        flex={1}
        onPress={() => navigation.navigate("EventEditor", { event })}
      />
    </XStack>
  );

  return (
    <ScreenLayout
      title="Event"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={isOpen && actions}
    >
      <GuestList
        eventQuery={eventQuery}
        guestQuery={guestQuery}
        header={event && <EventSummary event={event} now={now} />}
        emptyMessage={
          isOpen
            ? "No RSVPs yet. Names show up here the moment members reply."
            : "Nobody signed up for this one."
        }
        renderGuest={renderGuest}
        onBack={() => navigation.goBack()}
      />
      {event && (
        <CancelEventSheet
          event={event}
          isOpen={isCancelling}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </ScreenLayout>
  );
}

function EventSummary({ event, now }) {
  return (
    <>
      <ClosedEventBanner event={event} now={now} />
      <StatusTag icon={EVENT_KIND_ICONS[event.kind]} label={EVENT_KIND_LABELS[event.kind]} />
      <AppText role="heading" variant="title">
        {event.title}
      </AppText>
      <EventFacts event={event} now={now} />
      {event.description !== "" && <AppText color="foregroundMuted">{event.description}</AppText>}
    </>
  );
}

function renderGuest(guest) {
  return (
    <PersonRow
      person={guest}
      trailing={
        <AppText variant="label" color="foregroundMuted" isTabular>
          {guest.memberNumber}
        </AppText>
      }
    />
  );
}
