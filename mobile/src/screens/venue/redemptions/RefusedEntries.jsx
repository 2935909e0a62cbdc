import { formatCopenhagenDateTime } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { Divider } from "../../../components/base/Divider";
import { StatusTag } from "../../../components/base/StatusTag";
import { formatCount, joinDetails } from "../../../utils/textFormats";

const REASON_LABELS = {
  pin_incorrect: "Wrong PIN",
  already_used_today: "Already used that day",
  offer_not_live: "Outside the offer's hours",
  member_suspended: "Membership suspended",
  queue_entry_expired: "Sent more than 7 days late"
};

/** Says how many offline entries of `query` were refused, and lists them in a sheet. */
export function RefusedEntries({ query }) {
  const [isOpen, setIsOpen] = useState(false);
  if (!query.data?.length) return null;

  const countText = formatCount(query.data.length, "offline entry", "offline entries");
  return (
    <>
      <AlertBanner
        tone="warning"
        message={`${query.hasNextPage ? "At least " : ""}${countText} not recorded`}
        actionLabel="View"
        onAction={() => setIsOpen(true)}
      />
      <BottomSheet isOpen={isOpen} title="Not recorded" onClose={() => setIsOpen(false)}>
        <AppText color="foregroundMuted">
          These were entered without signal and refused once the phone was back online. They are
          left out of your totals and your export.
        </AppText>
        {query.data.map((entry) => (
          <RefusedEntry key={entry.id} entry={entry} />
        ))}
        {(query.hasNextPage || query.isFetchingNextPage) && (
          <ActionButton
            label="Show more"
            variant="quiet"
            isLoading={query.isFetchingNextPage}
            onPress={query.fetchNextPage}
          />
        )}
      </BottomSheet>
    </>
  );
}

function RefusedEntry({ entry: { offerTitle, memberNumber, redeemedAt, reason } }) {
  return (
    <>
      <Divider />
      <YStack accessible>
        <AppText variant="bodyStrong">{offerTitle}</AppText>
        <AppText variant="caption" color="foregroundMuted">
          {joinDetails(formatCopenhagenDateTime(new Date(redeemedAt)), memberNumber)}
        </AppText>
        <StatusTag tone="danger" label={REASON_LABELS[reason] ?? "Refused"} marginTop={6} />
      </YStack>
    </>
  );
}
