import { AlertBanner } from "../../../components/base/AlertBanner";
import { useQueueEntries, useRedemptionQueue } from "../../../state/redemptions/useRedemptionQueue";
import { getRefusalExplanation } from "./getRefusalExplanation";

/** A banner for each queued entry that the server refused, until the member dismisses it. */
export function RefusalNotices() {
  const queue = useRedemptionQueue();
  return useQueueEntries()
    .filter(({ status, hasNotice }) => status === "refused" && hasNotice)
    .map(({ clientId, venueName, reason }) => (
      <AlertBanner
        key={clientId}
        tone="danger"
        title={`Not recorded at ${venueName}`}
        message={getRefusalExplanation(reason)}
        actionLabel="Got it"
        onAction={() => queue.dismissNotice(clientId)}
      />
    ));
}
