import CalendarX from "lucide-react-native/icons/calendar-x";
import { ScrollView } from "react-native";
import { SIZES } from "../../theme/designTokens";
import { AppText } from "../base/AppText";
import { ContentCard } from "../base/ContentCard";
import { useDevice } from "../base/DeviceContext";
import { Divider } from "../base/Divider";
import { EmptyState } from "../base/EmptyState";
import { FailureBanner } from "../base/FailureBanner";
import { QueryList } from "../base/QueryList";
import { RowsSkeleton } from "../base/Skeleton";
import { EventDetailSkeleton } from "./EventDetailSkeleton";

const MISSING_EVENT_STYLE = { flexGrow: 1, paddingHorizontal: SIZES.gutter };

/** An event's `header` above its paged guests, with the loading and failure states of both. */
export function GuestList({ eventQuery, guestQuery, header, emptyMessage, renderGuest, onBack }) {
  const event = eventQuery.data;
  const hasGuestList = event?.status === "published";

  if (event === null) {
    return (
      <ScrollView contentContainerStyle={MISSING_EVENT_STYLE}>
        <EmptyState
          icon={CalendarX}
          title="We can't find this event"
          message="The link may be old or mistyped."
          actionLabel="Go back"
          onAction={onBack}
        />
      </ScrollView>
    );
  }
  return (
    <QueryList
      query={eventQuery}
      rows={(hasGuestList && guestQuery.data) || []}
      skeleton={<EventDetailSkeleton />}
      header={
        <>
          {header}
          {hasGuestList && (
            <AppText role="heading" variant="subhead" style={{ marginTop: 8 }}>
              Guest list
            </AppText>
          )}
        </>
      }
      emptyState={
        hasGuestList ? <GuestListFallback query={guestQuery} emptyMessage={emptyMessage} /> : null
      }
      renderItem={({ item }) => renderGuest(item)}
      ItemSeparatorComponent={Divider}
      ListFooterComponent={guestQuery.isFetchingNextPage ? <RowsSkeleton rowCount={2} /> : null}
      onEndReached={guestQuery.fetchNextPage}
    />
  );
}

function GuestListFallback({ query, emptyMessage }) {
  const { isOnline } = useDevice();
  if (!query.data && isOnline) {
    return query.error ? (
      <FailureBanner error={query.error} onRetry={() => query.refetch()} />
    ) : (
      <RowsSkeleton rowCount={3} />
    );
  }
  return (
    <ContentCard variant="muted">
      <AppText>
        {query.data ? emptyMessage : "The guest list loads as soon as you have signal."}
      </AppText>
    </ContentCard>
  );
}
