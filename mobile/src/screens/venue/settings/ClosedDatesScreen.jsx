import { getCalendarDayDifference, getClosedRanges } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { EmptyState } from "../../../components/base/EmptyState";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { ListRow } from "../../../components/base/ListRow";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useCallable } from "../../../state/queries/useCallable";
import { useActiveVenue, useActiveVenueId } from "../../../state/useActiveVenue";
import { formatCount, joinDetails } from "../../../utils/textFormats";
import { RowGroup } from "../../../components/base/RowGroup";
import { VenueFallbackScreen } from "../../shared/venues/VenueFallbackScreen";
import { AddClosedDatesSheet } from "./AddClosedDatesSheet";
import { formatClosedRange } from "./closedDateFormats";
import { useTonight } from "./useTonight";

const TITLE = "Closed dates";

export function ClosedDatesScreen({ navigation }) {
  const query = useActiveVenue();
  const { nightDate } = useTonight(useActiveVenueId());
  const [isAdding, setIsAdding] = useState(false);
  const venue = query.data;
  if (!venue) return <VenueFallbackScreen title={TITLE} query={query} />;

  const ranges = getClosedRanges(venue.closedDates, nightDate);
  return (
    <ScreenLayout
      title={TITLE}
      subtitle={venue.name}
      onBack={navigation.goBack}
      footer={
        <ActionButton label="Add closed dates" icon={Plus} onPress={() => setIsAdding(true)} />
      }
    >
      <OfflineBanner query={query} />
      {ranges.length > 0 ? (
        <ClosedRangeList venueId={venue.id} ranges={ranges} nightDate={nightDate} />
      ) : (
        <EmptyState
          icon={CalendarOff}
          venueKind={venue.kind}
          title="No closed dates ahead"
          message="Add holidays and private events, so that no member finds a locked door."
        />
      )}
      {isAdding && (
        <AddClosedDatesSheet
          venueId={venue.id}
          firstDate={nightDate}
          onClose={() => setIsAdding(false)}
        />
      )}
    </ScreenLayout>
  );
}

function ClosedRangeList({ venueId, ranges, nightDate }) {
  const reopenDates = useCallable("setClosedDates", { onSuccess: () => void toast("Open again") });

  return (
    <>
      <AppText color="foregroundMuted">
        No offer starts on these days. One that began the evening before runs to its end.
      </AppText>
      <FailureBanner
        error={reopenDates.error}
        onRetry={() => reopenDates.mutate(reopenDates.variables)}
      />
      <RowGroup>
        {ranges.map((range) => (
          <ListRow
            key={range.fromDate}
            title={formatClosedRange(range)}
            subtitle={joinDetails(
              range.fromDate === nightDate && "Tonight",
              formatCount(getCalendarDayDifference(range.fromDate, range.toDate) + 1, "day")
            )}
            trailing={
              <ActionButton
                label="Reopen"
                aria-label={`Reopen ${formatClosedRange(range)}`}
                variant="quiet"
                isCompact
                isLoading={
                  reopenDates.isPending && reopenDates.variables.fromDate === range.fromDate
                }
                onPress={() => reopenDates.mutate({ venueId, ...range, isClosed: false })}
              />
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
