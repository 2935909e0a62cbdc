import { getEventPhase } from "@fyraften/domain";
import { AlertBanner } from "../base/AlertBanner";

/** Says that `event` is cancelled or over, and otherwise renders nothing. */
export function ClosedEventBanner({ event, now }) {
  const phase = getEventPhase(event, now);
  if (phase === "ended") return <AlertBanner message="This event has ended." />;
  if (phase !== "cancelled") return null;
  return (
    <AlertBanner
      tone="danger"
      title="This event is cancelled"
      message={event.cancellationNote ?? "Everyone on the guest list has been told by e-mail."}
    />
  );
}
