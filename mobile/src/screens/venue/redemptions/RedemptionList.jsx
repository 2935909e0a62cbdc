import { YStack } from "@tamagui/stacks";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { AppText } from "../../../components/base/AppText";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryList } from "../../../components/base/QueryList";
import { RowsSkeleton } from "../../../components/base/Skeleton";
import { formatDateRange, formatDayHeading } from "./rangeFormats";
import { RedemptionRow } from "./RedemptionRow";
import { TotalsSkeleton } from "./TotalsSkeleton";

/** The redemptions of `query`, newest first, under a heading for each day. */
export function RedemptionList({ query, range, today, venueKind, header }) {
  return (
    <QueryList
      query={query}
      rows={query.data && insertDayHeadings(query.data, today)}
      getItemType={getItemType}
      renderItem={renderItem}
      header={header}
      skeleton={
        <YStack gap={24}>
          <TotalsSkeleton />
          <RowsSkeleton hasAvatar={false} />
        </YStack>
      }
      emptyState={
        <EmptyState
          icon={ReceiptText}
          venueKind={venueKind}
          title={range.fromDate === today ? "None yet today" : "No discounts used"}
          message={describeEmptyRange(range, today)}
        />
      }
    />
  );
}

function insertDayHeadings(redemptions, today) {
  return redemptions.flatMap((redemption, index) => {
    const { date } = redemption;
    if (date === redemptions[index - 1]?.date) return [redemption];
    return [{ id: date, heading: formatDayHeading(date, today), isFirst: index === 0 }, redemption];
  });
}

function getItemType(item) {
  return item.heading ? "heading" : "redemption";
}

function renderItem({ item }) {
  if (!item.heading) return <RedemptionRow redemption={item} />;
  return (
    <AppText
      role="heading"
      variant="subhead"
      style={{ paddingTop: item.isFirst ? 8 : 24, paddingBottom: 2 }}
    >
      {item.heading}
    </AppText>
  );
}

function describeEmptyRange(range, today) {
  const nextStep =
    range.toDate === today
      ? "A discount shows up the moment staff confirm it."
      : "Try other dates.";
  return `Nothing for ${formatDateRange(range)}. ${nextStep}`;
}
