import { addCalendarDays, formatCalendarDate, getClosedRanges } from "@fyraften/domain";
import { useNavigation } from "@react-navigation/native";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Moon from "lucide-react-native/icons/moon";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { ListRow } from "../../../components/base/ListRow";
import { SwitchRow } from "../../../components/base/SwitchRow";
import { useCallable } from "../../../state/queries/useCallable";
import { RowGroup } from "../../../components/base/RowGroup";
import { formatClosedRange } from "./closedDateFormats";
import { useTonight } from "./useTonight";

export function ClosingControls({ venue }) {
  const navigation = useNavigation();
  const { nightDate, hasWindowAfterMidnight } = useTonight(venue.id);
  const setClosedDates = useCallable("setClosedDates", { onMutate: () => venue.updatedAt });
  const nextDate = addCalendarDays(nightDate, 1);
  const [nextRange] = getClosedRanges(venue.closedDates, nightDate);

  // A change shows from the tap until the listener delivers it, which can follow the response.
  function isClosedOn(date) {
    const { isPending, isSuccess, context: previousUpdatedAt, variables } = setClosedDates;
    const isUndelivered = isPending || (isSuccess && previousUpdatedAt === venue.updatedAt);
    const pendingChange = isUndelivered ? variables : null;
    return pendingChange?.fromDate === date
      ? pendingChange.isClosed
      : venue.closedDates.includes(date);
  }

  function setDateClosed(date, isClosed) {
    setClosedDates.mutate({ venueId: venue.id, fromDate: date, toDate: date, isClosed });
  }

  const isClosedTonight = isClosedOn(nightDate);
  const weekday = formatCalendarDate(nightDate, "EEEE");
  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Moon}
          title="Closed tonight"
          subtitle={
            isClosedTonight ? `${weekday}'s offers are off` : `Turns off ${weekday}'s offers`
          }
          isOn={isClosedTonight}
          isDisabled={setClosedDates.isPending}
          onChange={(isClosed) => setDateClosed(nightDate, isClosed)}
        />
        <ListRow
          icon={CalendarOff}
          title="Closed dates"
          subtitle={
            nextRange ? `Next: ${formatClosedRange(nextRange)}` : "Holidays and private events"
          }
          onPress={() => navigation.navigate("ClosedDates")}
        />
      </RowGroup>
      <FailureBanner
        error={setClosedDates.error}
        onRetry={() => setClosedDates.mutate(setClosedDates.variables)}
      />
      {isClosedTonight && hasWindowAfterMidnight && !isClosedOn(nextDate) && (
        <AlertBanner
          tone="warning"
          message={`Hours that start after midnight count as ${formatCalendarDate(nextDate, "EEEE")}, and still run.`}
          actionLabel={`Close ${formatCalendarDate(nextDate, "EEE")} too`}
          onAction={() => setDateClosed(nextDate, true)}
        />
      )}
    </>
  );
}
