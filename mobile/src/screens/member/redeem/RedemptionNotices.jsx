import { HOUR_MS, DAY_MS, MINUTE_MS } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import Clock from "lucide-react-native/icons/clock";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import {
  useHasCorruptQueueEntry,
  useQueueEntries,
  useRedemptionQueue
} from "../../../state/redemptions/useRedemptionQueue";
import { useClockErrorMs } from "../../../state/useClockErrorMs";
import { formatCount } from "../../../utils/textFormats";
import { RefusalNotices } from "./RefusalNotices";

/** What became of queued confirmations, and a wrong phone clock. Takes no room when there is none. */
export function RedemptionNotices() {
  const queue = useRedemptionQueue();
  const clockErrorMs = useClockErrorMs();
  const hasCorruptEntry = useHasCorruptQueueEntry();
  const entries = useQueueEntries().filter((entry) => entry.hasNotice);
  const recordedEntries = entries.filter((entry) => entry.status === "recorded");
  if (entries.length === 0 && clockErrorMs === 0 && !hasCorruptEntry) return null;

  return (
    <YStack gap={8}>
      {clockErrorMs !== 0 && (
        <AlertBanner
          tone="warning"
          icon={Clock}
          title={`Your phone's clock is ${formatDuration(Math.abs(clockErrorMs))} ${clockErrorMs > 0 ? "fast" : "slow"}`}
          message="Set it to automatic, so that offers go live at the right time."
        />
      )}
      {hasCorruptEntry && (
        <AlertBanner
          tone="danger"
          title="A saved discount couldn't be read"
          message="If it isn't in your history, it wasn't recorded."
          actionLabel="Got it"
          onAction={queue.removeCorruptEntries}
        />
      )}
      <RefusalNotices />
      {recordedEntries.length > 0 && <RecordedNotice entries={recordedEntries} />}
    </YStack>
  );
}

function RecordedNotice({ entries }) {
  const queue = useRedemptionQueue();
  const message =
    entries.length === 1
      ? `Your discount at ${entries[0].venueName} is now recorded.`
      : `Your ${entries.length} offline discounts are now recorded.`;
  useAnnouncement(message);

  return (
    <AlertBanner
      tone="success"
      message={message}
      actionLabel="Got it"
      onAction={() => entries.forEach(({ clientId }) => queue.dismissNotice(clientId))}
    />
  );
}

function formatDuration(durationMs) {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  if (minuteCount < 60) return formatCount(minuteCount, "minute");
  if (durationMs < 2 * DAY_MS) return formatCount(Math.round(durationMs / HOUR_MS), "hour");
  return formatCount(Math.round(durationMs / DAY_MS), "day");
}
