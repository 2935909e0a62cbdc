import { formatCopenhagenDate } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import { AppText } from "../../../components/base/AppText";
import { Divider } from "../../../components/base/Divider";
import { EmptyState } from "../../../components/base/EmptyState";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { QueryList } from "../../../components/base/QueryList";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useRedemptionHistory } from "../../../state/redemptions/useRedemptionHistory";
import { SavingsSummary } from "../card/SavingsSummary";
import { HistoryRow } from "./HistoryRow";
import { HistorySkeleton } from "./HistorySkeleton";

export function HistoryScreen({ navigation }) {
  const history = useRedemptionHistory();
  const now = useCurrentTime();
  const rows = history.data ?? [];

  function renderItem({ item, index }) {
    const month = formatMonth(item);
    const isFirstOfMonth = !rows[index - 1] || formatMonth(rows[index - 1]) !== month;
    return (
      <YStack>
        {isFirstOfMonth ? (
          <AppText role="heading" variant="subhead" style={{ paddingTop: 12 }}>
            {month}
          </AppText>
        ) : (
          <Divider />
        )}
        <HistoryRow row={item} now={now} />
      </YStack>
    );
  }

  return (
    <ScreenLayout title="History" onBack={navigation.goBack} isScrollable={false}>
      <QueryList
        query={history}
        keyExtractor={getClientId}
        renderItem={renderItem}
        header={rows.length > 0 && <SavingsSummary isLink={false} />}
        skeleton={<HistorySkeleton />}
        emptyState={
          <EmptyState
            icon={TicketPercent}
            venueKind="bar"
            title="No visits yet"
            message="Each discount you use shows up here, with what you saved."
            actionLabel="Find an offer"
            onAction={() => navigation.popTo("MemberTabs", { screen: "Offers" })}
          />
        }
        {...(history.nextPageError && {
          ListFooterComponent: (
            <FailureBanner error={history.nextPageError} onRetry={history.fetchNextPage} />
          )
        })}
      />
    </ScreenLayout>
  );
}

function getClientId(row) {
  return row.clientId;
}

function formatMonth(row) {
  return formatCopenhagenDate(new Date(row.redeemedAt), "MMMM yyyy");
}
