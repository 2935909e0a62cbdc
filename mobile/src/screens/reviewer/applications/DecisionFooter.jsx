import { formatCopenhagenDateTime } from "@fyraften/domain";
import { ActionButton } from "../../../components/base/ActionButton";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { useAccount } from "../../../state/session/SessionProvider";
import { DecisionButtons } from "../DecisionButtons";

/** Reject and Approve, or why this reviewer cannot decide `application`. */
export function DecisionFooter({ application, decision, hasNext, onReject, onNext }) {
  const notice = getBlockingNotice(application, useAccount().userId);
  const approveApplication = () => decision.mutate({ application });
  const isApproval = !decision.variables?.note;

  if (notice) {
    return (
      <>
        <AlertBanner {...notice} />
        <ActionButton label={hasNext ? "Next application" : "Back to the queue"} onPress={onNext} />
      </>
    );
  }
  return (
    <>
      {isApproval && <FailureBanner error={decision.error} onRetry={approveApplication} />}
      <DecisionButtons
        refusalLabel="Reject"
        isPending={decision.isPending}
        onRefuse={onReject}
        onApprove={approveApplication}
      />
    </>
  );
}

function getBlockingNotice({ status, decidedAt, userId }, reviewerUserId) {
  if (status !== "pending") {
    return {
      title: "Already decided",
      message: `It was ${status} on ${formatCopenhagenDateTime(new Date(decidedAt))}.`
    };
  }
  if (userId === reviewerUserId) {
    return { title: "This is your own application", message: "Another reviewer has to decide it." };
  }
  return null;
}
