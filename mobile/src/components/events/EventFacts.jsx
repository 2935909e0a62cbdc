import { formatCopenhagenDate, formatEventHours, getEventPhase } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import UsersRound from "lucide-react-native/icons/users-round";
import { formatAttendance } from "../../utils/eventListRows";
import { preventLineBreaks } from "../../utils/preventLineBreaks";
import { formatCount, joinDetails } from "../../utils/textFormats";
import { ListRow } from "../base/ListRow";

/** The time and capacity of `event`, with `children` as further rows between them. */
export function EventFacts({ event, now, children }) {
  const phase = getEventPhase(event, now);
  const capacity =
    event.capacity === null
      ? "No limit on places"
      : `Room for ${formatCount(event.capacity, "guest")}`;

  return (
    <YStack>
      <ListRow
        icon={CalendarDays}
        title={formatCopenhagenDate(new Date(event.startsAt), "EEEE d MMMM")}
        subtitle={joinDetails(formatEventHours(event), phase === "running" && "Happening now")}
      />
      {children}
      {phase !== "cancelled" && (
        <ListRow
          icon={UsersRound}
          title={
            phase === "ended"
              ? `${event.rsvpCount} on the guest list`
              : preventLineBreaks(formatAttendance(event))
          }
          subtitle={capacity}
        />
      )}
    </YStack>
  );
}
