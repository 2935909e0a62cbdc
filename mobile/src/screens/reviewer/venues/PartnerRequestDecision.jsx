import { declinePartnerRequestSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useState } from "react";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { useCallable } from "../../../state/queries/useCallable";
import { useServices } from "../../../state/ServicesContext";
import { useAccount } from "../../../state/session/SessionProvider";
import { getFailureMessage } from "../../../utils/getFailureMessage";
import { useCloseScreen } from "../../shared/useCloseScreen";
import { AlreadyDecidedBanner } from "../AlreadyDecidedBanner";
import { DecisionButtons } from "../DecisionButtons";
import { DECLINE_PRESETS } from "./venueNotePresets";
import { VenueNoteSheet } from "./VenueNoteSheet";

/** Decline and Approve, or why this reviewer cannot decide `request`. */
export function PartnerRequestDecision({ request }) {
  const { haptics } = useServices();
  const closeScreen = useCloseScreen();
  const isOwnRequest = useAccount().userId === request.userId;
  const [isDeclining, setIsDeclining] = useState(false);
  const approveRequest = useCallable("approvePartnerRequest");
  const input = { requestId: request.id };

  function handleApproval() {
    haptics.playSuccess();
    toast("Approved. The manager has been invited.");
    closeScreen();
  }

  const isDeciding = isDeclining || approveRequest.isPending || approveRequest.isSuccess;
  if (request.status !== "pending" && !isDeciding) {
    return <AlreadyDecidedBanner submission={request} />;
  }
  if (isOwnRequest) {
    return <AlertBanner message={getFailureMessage({ reason: "self_review_forbidden" })} />;
  }

  return (
    <>
      <FailureBanner error={approveRequest.error} />
      <DecisionButtons
        refusalLabel="Decline"
        isPending={approveRequest.isPending}
        onRefuse={() => setIsDeclining(true)}
        onApprove={() => approveRequest.mutate(input, { onSuccess: handleApproval })}
      />
      <VenueNoteSheet
        isOpen={isDeclining}
        presets={DECLINE_PRESETS}
        title="Decline this request?"
        message={`${request.contactName} gets your note, and can change the request and send it again.`}
        submitLabel="Decline request"
        successMessage="Request declined"
        functionName="declinePartnerRequest"
        schema={declinePartnerRequestSchema}
        input={input}
        onSuccess={closeScreen}
        onClose={() => setIsDeclining(false)}
      />
    </>
  );
}
