import { isOfferLive } from "@fyraften/domain";
import { useEffect, useState } from "react";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useCatalogVenue } from "../../../state/catalog/useCatalog";
import { useConfirmOffer } from "../../../state/redemptions/useConfirmOffer";
import { useIsOfferUsedToday } from "../../../state/redemptions/useIsOfferUsedToday";
import { usePinLock } from "../../../state/redemptions/usePinLock";
import { useServices } from "../../../state/ServicesContext";
import { useIsMembershipCheckOverdue } from "../../../state/session/useIsMembershipCheckOverdue";
import { useOwnMember } from "../../../state/useOwnMember";
import { ALREADY_USED_NOTICE, CHECK_OVERDUE_NOTICE, NOT_LIVE_NOTICE } from "./blockedNotices";
import { BlockedView } from "./BlockedView";
import { ConfirmLayout } from "./ConfirmLayout";
import { ConfirmSkeleton } from "./ConfirmSkeleton";
import { OutcomeView } from "./OutcomeView";
import { PinEntryView } from "./PinEntryView";

const KEEP_AWAKE_TAG = "confirmOffer";
const NOTICE_BY_REASON = {
  already_used_today: ALREADY_USED_NOTICE,
  offer_not_live: NOT_LIVE_NOTICE
};

export function ConfirmOfferScreen({ route }) {
  const { venueId, offerId } = route.params;
  const memberQuery = useOwnMember();
  const member = memberQuery.data;
  const venue = useCatalogVenue(venueId);
  const offer = venue?.offers.find(({ id }) => id === offerId);
  const knownNotice = useBlockingNotice({ venue, offer, offerId });
  const pinLock = usePinLock(offerId);
  const confirmation = useConfirmOffer(pinLock);
  const [outcome, setOutcome] = useState(null);
  useKeepAwake();

  function submitPin(pin) {
    const previousTotalDkk = member.totalSavingDkk;
    confirmation.mutate(
      { venue, offer, pin },
      {
        onSuccess(confirmedEntry) {
          setOutcome({ confirmedEntry, previousTotalDkk });
          // The mutation's variables hold the PIN.
          confirmation.reset();
        }
      }
    );
  }

  if (!member) {
    return (
      <ConfirmLayout>
        <QueryFallback query={memberQuery} skeleton={<ConfirmSkeleton />} />
      </ConfirmLayout>
    );
  }
  if (outcome) return <OutcomeView member={member} {...outcome} />;

  // While it is being sent, this very use can already count as today's.
  const isSending = confirmation.isPending || confirmation.isSuccess;
  const notice = isSending ? null : (NOTICE_BY_REASON[confirmation.error?.reason] ?? knownNotice);
  const card = { member, venue, offer };
  if (notice) return <BlockedView {...card} notice={notice} />;
  return (
    <PinEntryView {...card} confirmation={confirmation} pinLock={pinLock} onSubmit={submitPin} />
  );
}

function useBlockingNotice({ venue, offer, offerId }) {
  const now = useCurrentTime();
  const isUsedToday = useIsOfferUsedToday(offerId, now);
  const isCheckOverdue = useIsMembershipCheckOverdue(now);

  if (isUsedToday) return ALREADY_USED_NOTICE;
  if (!offer || !isOfferLive(offer, venue, now)) return NOT_LIVE_NOTICE;
  return isCheckOverdue ? CHECK_OVERDUE_NOTICE : null;
}

function useKeepAwake() {
  const { errorReporter, keepAwake } = useServices();
  useEffect(() => {
    keepAwake.activate(KEEP_AWAKE_TAG).catch(errorReporter.reportError);
    return () => void keepAwake.deactivate(KEEP_AWAKE_TAG).catch(errorReporter.reportError);
  }, [errorReporter, keepAwake]);
}
