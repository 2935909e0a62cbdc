import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import { useState } from "react";
import { AlertBanner } from "../../components/base/AlertBanner";
import { ConfirmSheet } from "../../components/base/ConfirmSheet";
import { ListRow } from "../../components/base/ListRow";
import { useQueueEntries, useRedemptionQueue } from "../../state/redemptions/useRedemptionQueue";
import { useSession } from "../../state/session/SessionProvider";
import { formatCount } from "../../utils/textFormats";
import { RefusalNotices } from "../member/redeem/RefusalNotices";

/** Sends what is queued, then asks before signing out and discarding whatever is left. */
export function SignOutRow() {
  const queue = useRedemptionQueue();
  const [isOpen, setIsOpen] = useState(false);
  const queueFlush = useMutation({ mutationFn: queue.flushEntries });
  const signOut = useMutation({
    mutationFn: useSession((session) => session.discardQueueAndSignOut)
  });
  const unsentEntries = useQueueEntries().filter((entry) => entry.status === "queued");
  const hasUnsentEntries = unsentEntries.length > 0;
  const isSending = hasUnsentEntries && queueFlush.isPending;
  const isDiscarding = hasUnsentEntries && !isSending;
  const discounts = formatCount(unsentEntries.length, "discount");

  function openSheet() {
    queueFlush.mutate();
    setIsOpen(true);
  }

  return (
    <>
      <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={openSheet} />
      <ConfirmSheet
        isOpen={isOpen}
        title="Sign out?"
        message="What Fyraften keeps on this phone is removed. To sign in again you'll need signal and a new code."
        confirmLabel={isDiscarding ? "Discard and sign out" : "Yes, sign out"}
        cancelLabel="Stay signed in"
        isDestructive={isDiscarding}
        isLoading={isSending || signOut.isPending}
        error={signOut.error}
        onConfirm={signOut.mutate}
        onClose={() => setIsOpen(false)}
      >
        {isSending && <AlertBanner message={`Sending ${discounts} first…`} />}
        {isDiscarding && (
          <AlertBanner
            tone="warning"
            title={`${discounts} still waiting for signal`}
            message={`If you sign out now, your visit to ${listVenueNames(unsentEntries)} is never recorded.`}
          />
        )}
        <RefusalNotices />
      </ConfirmSheet>
    </>
  );
}

function listVenueNames(entries) {
  return [...new Set(entries.map((entry) => entry.venueName))].join(" and ");
}
