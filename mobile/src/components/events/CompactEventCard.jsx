import {
  EVENT_KIND_LABELS,
  formatCalendarDate,
  formatCopenhagenTime,
  getEventDate
} from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo } from "react";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";
import { joinDetails } from "../../utils/textFormats";
import { AppText } from "../base/AppText";
import { ContentCard } from "../base/ContentCard";
import { Icon } from "../base/Icon";
import { EventAttendance, getEventLabel } from "./EventAttendance";

/** `onOpen` gets the event's id. Other props go to EventAttendance. */
export const CompactEventCard = memo(function CompactEventCard({
  event,
  hasVenueName = true,
  onOpen,
  ...attendanceProps
}) {
  const date = getEventDate(event);
  const details = joinDetails(
    EVENT_KIND_LABELS[event.kind],
    formatCopenhagenTime(new Date(event.startsAt)),
    hasVenueName && event.venueName
  );
  const label = getEventLabel({
    event,
    ownStatus: attendanceProps.ownStatus,
    isPast: attendanceProps.isPast,
    details: joinDetails(formatCalendarDate(date, "EEEE d MMMM"), details)
  });

  return (
    <ContentCard label={label} padding={12} gap={10} onPress={() => onOpen(event.id)}>
      <XStack alignItems="center" gap={12}>
        <DateTile
          date={date}
          isMuted={event.status === "cancelled" || attendanceProps.isPast}
          hasMonth={attendanceProps.isPast}
        />
        <YStack flex={1} gap={2}>
          <AppText variant="subhead">{event.title}</AppText>
          <AppText variant="caption" color="foregroundMuted">
            {details}
          </AppText>
        </YStack>
        <Icon icon={ChevronRight} />
      </XStack>
      <EventAttendance event={event} avatarSize={28} {...attendanceProps} />
    </ContentCard>
  );
});

function DateTile({ date, isMuted, hasMonth }) {
  return (
    <YStack
      minWidth={52}
      alignItems="center"
      padding={6}
      borderRadius="input"
      backgroundColor={isMuted ? "neutral" : "surfaceMuted"}
    >
      <AppText variant="tag" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        {formatCalendarDate(date, hasMonth ? "MMM" : "EEE")}
      </AppText>
      <AppText variant="heading" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
        {formatCalendarDate(date, "d")}
      </AppText>
    </YStack>
  );
}
