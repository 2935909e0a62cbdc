import { isEventOpen } from "@fyraften/domain";
import UserRound from "lucide-react-native/icons/user-round";
import UsersRound from "lucide-react-native/icons/users-round";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { StatusTag } from "../../../components/base/StatusTag";
import { GuestList } from "../../../components/events/GuestList";
import { PersonRow } from "../../../components/members/PersonRow";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useEvent } from "../../../state/events/useEvent";
import { useMemberGuestList } from "../../../state/events/useGuestList";
import { useOpenMember } from "../friends/useOpenMember";
import { EventOverview } from "./EventOverview";
import { RsvpControls } from "./RsvpControls";

export function EventDetailScreen({ navigation, route }) {
  const { eventId } = route.params;
  const now = useCurrentTime();
  const eventQuery = useEvent(eventId);
  const guestQuery = useMemberGuestList(eventId);
  const event = eventQuery.data;
  const isOpen = Boolean(event) && isEventOpen(event, now);

  return (
    <ScreenLayout
      title="Event"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={isOpen && <RsvpControls event={event} />}
    >
      <GuestList
        eventQuery={eventQuery}
        guestQuery={guestQuery}
        header={event && <EventOverview event={event} now={now} />}
        emptyMessage={isOpen ? "No names on the list yet." : "Nobody was on the list."}
        renderGuest={(guest) => <GuestRow guest={guest} />}
        onBack={() => navigation.goBack()}
      />
    </ScreenLayout>
  );
}

function GuestRow({ guest }) {
  const openMember = useOpenMember();
  if (guest.isSelf)
    return (
      <PersonRow
        person={guest}
        trailing={<StatusTag tone="success" label="You" icon={UserRound} />}
      />
    );
  return (
    <PersonRow
      person={guest}
      trailing={guest.isFriend ? <StatusTag label="Friend" icon={UsersRound} /> : undefined}
      onPress={() => openMember(guest)}
    />
  );
}
