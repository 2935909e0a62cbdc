import { useNavigation } from "@react-navigation/native";
import { ActionButton } from "../../../components/base/ActionButton";
import { ContentSection } from "../../../components/base/ContentSection";
import { RowGroup } from "../../../components/base/RowGroup";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useRedemptionHistory } from "../../../state/redemptions/useRedemptionHistory";
import { HistoryRow } from "./HistoryRow";

const MAX_ROW_COUNT = 2;

/** The newest rows of the history, with a link to the rest. Renders nothing without a row. */
export function RecentVisits() {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const { data: rows = [] } = useRedemptionHistory();
  if (rows.length === 0) return null;

  return (
    <ContentSection
      title="Latest visits"
      trailing={
        <ActionButton
          label="See all"
          aria-label="See all visits"
          variant="quiet"
          isCompact
          onPress={() => navigation.navigate("History")}
        />
      }
    >
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map((row) => (
          <HistoryRow key={row.clientId} row={row} now={now} />
        ))}
      </RowGroup>
    </ContentSection>
  );
}
