import { isEventFull } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import { formatAttendance } from "../../utils/eventListRows";
import { preventLineBreaks } from "../../utils/preventLineBreaks";
import { joinDetails } from "../../utils/textFormats";
import { AppText } from "../base/AppText";
import { AvatarGroup } from "../base/Avatar";
import { StatusTag } from "../base/StatusTag";

const MAX_AVATAR_COUNT = 3;
const CANCELLED_TAG = { tone: "danger", label: "Cancelled" };
const FULL_TAG = { tone: "warning", label: "Event full" };
const OWN_STATUS_TAGS = {
  going: { tone: "success", label: "Going" },
  waiting: { tone: "highlight", label: "Waiting list" }
};

/** Who is going, how much room is left, and the viewer's `ownStatus`. */
export function EventAttendance({ event, ownStatus, hiddenUserIds = [], avatarSize = 32, isPast }) {
  if (event.status === "cancelled") return <StatusTag {...CANCELLED_TAG} />;
  const tag = !isPast && getTag(event, ownStatus);
  const people = event.guestPreview
    .filter(({ id }) => !hiddenUserIds.includes(id))
    .slice(0, MAX_AVATAR_COUNT);

  return (
    <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap={6}>
      <XStack alignItems="center" gap={6} flexShrink={1}>
        {people.length > 0 && <AvatarGroup people={people} size={avatarSize} />}
        <AppText variant="caption" color="foregroundMuted">
          {isPast ? formatPastAttendance(event) : preventLineBreaks(formatAttendance(event))}
        </AppText>
      </XStack>
      {tag && <StatusTag {...tag} alignSelf="center" />}
    </XStack>
  );
}

/** What a screen reader says for a card that holds an EventAttendance. */
export function getEventLabel({ event, ownStatus, details, isPast }) {
  if (event.status === "cancelled") return joinDetails(event.title, details, CANCELLED_TAG.label);
  if (isPast) return joinDetails(event.title, details, formatPastAttendance(event));
  return joinDetails(
    event.title,
    details,
    formatAttendance(event),
    getTag(event, ownStatus)?.label
  );
}

function formatPastAttendance(event) {
  return `${event.rsvpCount} on the guest list`;
}

function getTag(event, ownStatus) {
  return OWN_STATUS_TAGS[ownStatus] ?? (isEventFull(event) ? FULL_TAG : null);
}
