import {
  cancelEventSchema,
  formatCopenhagenDateTime,
  formatDiscount,
  takeDownOfferSchema
} from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { ContentSection } from "../../../components/base/ContentSection";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { ListRow } from "../../../components/base/ListRow";
import { RowGroup } from "../../../components/base/RowGroup";
import { RowsSkeleton } from "../../../components/base/Skeleton";
import { useIsTextLarge } from "../../../components/base/useIsTextLarge";
import { useRowSheet } from "../../../hooks/useRowSheet";
import { useServices } from "../../../state/ServicesContext";
import { usePublishedEvents, usePublishedOffers } from "../../../state/venues/useVenue";
import { TAKE_DOWN_PRESETS } from "./venueNotePresets";
import { VenueNoteSheet } from "./VenueNoteSheet";

export function PublishedOffers({ venueId }) {
  const query = usePublishedOffers(venueId);
  const { row: offer, openSheet, sheetProps } = useRowSheet();

  return (
    <ContentSection title="Published offers">
      <ListingRows
        query={query}
        emptyText="No offer is published."
        getSubtitle={formatDiscount}
        onTakeDown={openSheet}
      />
      {offer && (
        <VenueNoteSheet
          key={offer.id}
          presets={TAKE_DOWN_PRESETS}
          title="Take down this offer?"
          message={`“${offer.title}” disappears for members at once. The venue's staff get your note.`}
          submitLabel="Take down offer"
          successMessage="Offer taken down"
          functionName="takeDownOffer"
          schema={takeDownOfferSchema}
          input={{ venueId, offerId: offer.id }}
          {...sheetProps}
        />
      )}
    </ContentSection>
  );
}

export function PublishedEvents({ venueId }) {
  const [openedAt] = useState(useServices().clock.getNow);
  const query = usePublishedEvents(venueId, openedAt);
  const { row: event, openSheet, sheetProps } = useRowSheet();

  return (
    <ContentSection title="Upcoming events">
      <ListingRows
        query={query}
        emptyText="No event is coming up."
        getSubtitle={(item) => formatCopenhagenDateTime(new Date(item.startsAt))}
        onTakeDown={openSheet}
      />
      {event && (
        <VenueNoteSheet
          key={event.id}
          presets={TAKE_DOWN_PRESETS}
          title="Take down this event?"
          message={`“${event.title}” is cancelled and its guests are told by e-mail. Only the venue's staff get your note. This can't be undone.`}
          label="Note to the venue (optional)"
          submitLabel="Take down event"
          successMessage="Event taken down"
          functionName="cancelEvent"
          schema={cancelEventSchema}
          input={{ venueId, eventId: event.id }}
          {...sheetProps}
        />
      )}
    </ContentSection>
  );
}

function ListingRows({ query, emptyText, getSubtitle, onTakeDown }) {
  if (query.error) return <FailureBanner error={query.error} onRetry={() => query.refetch()} />;
  if (!query.data) return <RowsSkeleton rowCount={2} hasAvatar={false} />;
  if (query.data.length === 0) return <AppText color="foregroundMuted">{emptyText}</AppText>;

  return (
    <RowGroup>
      {query.data.map((item) => (
        <ListingRow
          key={item.id}
          listing={item}
          subtitle={getSubtitle(item)}
          onTakeDown={() => onTakeDown(item)}
        />
      ))}
    </RowGroup>
  );
}

/** `listing` is an offer or an event, shown with all the text that members read. */
function ListingRow({ listing: { title, description, terms }, subtitle, onTakeDown }) {
  const text = [description, terms].filter(Boolean).join("\n");
  const isTextLarge = useIsTextLarge();
  const takeDownButton = (
    <ActionButton
      label="Take down"
      aria-label={`Take down ${title}`}
      variant="quiet"
      isCompact
      onPress={onTakeDown}
    />
  );

  return (
    <YStack>
      <ListRow title={title} subtitle={subtitle} trailing={!isTextLarge && takeDownButton} />
      {text !== "" && (
        <AppText variant="caption" color="foregroundMuted" style={{ paddingBottom: 12 }}>
          {text}
        </AppText>
      )}
      {isTextLarge && <YStack paddingBottom={12}>{takeDownButton}</YStack>}
    </YStack>
  );
}
