import { EVENT_KIND_LABELS, formatEventHours } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { memo } from "react";
import { preventLineBreaks } from "../../utils/preventLineBreaks";
import { joinDetails } from "../../utils/textFormats";
import { AppText } from "../base/AppText";
import { ContentCard } from "../base/ContentCard";
import { useCoverPhotoHeight } from "../layout/useCoverPhotoHeight";
import { EventAttendance, getEventLabel } from "./EventAttendance";
import { EventPhoto } from "./EventPhoto";

/** `onOpen` gets the event's id. Other props go to EventAttendance. */
export const FeaturedEventCard = memo(function FeaturedEventCard({
  event,
  venue,
  dayLabel,
  onOpen,
  ...attendanceProps
}) {
  const photoHeight = useCoverPhotoHeight();
  const details = joinDetails(dayLabel, formatEventHours(event), event.venueName);
  const label = getEventLabel({
    event,
    ownStatus: attendanceProps.ownStatus,
    details: joinDetails(EVENT_KIND_LABELS[event.kind], details)
  });

  return (
    <ContentCard
      label={label}
      padding={0}
      gap={0}
      borderRadius="card"
      onPress={() => onOpen(event.id)}
    >
      <EventPhoto event={event} venue={venue} height={photoHeight} />
      <YStack gap={2} paddingHorizontal={16} paddingTop={12} paddingBottom={16}>
        <AppText variant="caption" color="foregroundMuted">
          {preventLineBreaks(details)}
        </AppText>
        <AppText variant="heading" style={{ marginBottom: 8 }}>
          {event.title}
        </AppText>
        <EventAttendance event={event} {...attendanceProps} />
      </YStack>
    </ContentCard>
  );
});
