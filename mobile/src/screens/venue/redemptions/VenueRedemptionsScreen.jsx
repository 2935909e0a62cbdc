import { getCopenhagenDate } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { useWindowDimensions } from "react-native";
import { ActionButton } from "../../../components/base/ActionButton";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useCsvExport } from "../../../state/dashboard/useCsvExport";
import { useRedemptionReport } from "../../../state/dashboard/useRedemptionReport";
import { useActiveVenue } from "../../../state/useActiveVenue";
import { ProfileButton } from "../../account/ProfileButton";
import { RANGE_PRESETS, RangeChips } from "./RangeChips";
import { RedemptionList } from "./RedemptionList";
import { RefusedEntries } from "./RefusedEntries";
import { TotalsCard } from "./TotalsCard";

// Below this width the title leaves no room for the export button, which moves under the totals.
const MIN_WIDE_HEADER_WIDTH = 385;

export function VenueRedemptionsScreen() {
  const { data: venue } = useActiveVenue();
  const today = getCopenhagenDate(useCurrentTime());
  const [{ presetName, customRange }, setSelection] = useState({ presetName: "week" });
  const range = customRange ?? RANGE_PRESETS[presetName].getRange(today);
  const { redemptions, refusals, dailyTotals } = useRedemptionReport(range, {
    isPreset: !customRange
  });
  const csvExport = useCsvExport();
  const { width, fontScale } = useWindowDimensions();
  const isHeaderWide = width / fontScale >= MIN_WIDE_HEADER_WIDTH;
  const hasRows = Boolean(redemptions.data?.length);

  const exportRange = () => csvExport.mutate(range);
  const exportButton = hasRows && (
    <ActionButton
      isCompact
      variant="quiet"
      icon={Download}
      label={isHeaderWide ? "CSV" : "Export CSV"}
      aria-label="Export CSV"
      isLoading={csvExport.isPending}
      onPress={exportRange}
    />
  );

  function selectRange(selection) {
    if (csvExport.isError) csvExport.reset();
    setSelection(selection);
  }

  return (
    <ScreenLayout
      title="Redemptions"
      subtitle={venue?.name}
      isScrollable={false}
      headerTrailing={
        <XStack gap={8}>
          {isHeaderWide && exportButton}
          <ProfileButton />
        </XStack>
      }
      footer={csvExport.isError && <FailureBanner error={csvExport.error} onRetry={exportRange} />}
    >
      <RedemptionList
        query={redemptions}
        range={range}
        today={today}
        venueKind={venue?.kind}
        header={
          <>
            <RangeChips
              presetName={presetName}
              range={range}
              today={today}
              onChange={selectRange}
            />
            {hasRows && (
              <TotalsCard
                query={dailyTotals}
                range={range}
                today={today}
                hasRangeCaption={Boolean(customRange) || presetName === "month"}
              />
            )}
            {!isHeaderWide && exportButton}
            {redemptions.data && <RefusedEntries query={refusals} />}
          </>
        }
      />
    </ScreenLayout>
  );
}
