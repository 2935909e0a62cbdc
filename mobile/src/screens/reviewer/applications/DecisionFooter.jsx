import { ActionButton } from "../../../components/base/ActionButton";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { AlreadyDecidedBanner } from "../AlreadyDecidedBanner";
import { DecisionButtons } from "../DecisionButtons";

/** Reject and Approve, or why this reviewer cannot decide `application`. */
export function DecisionFooter({
  application,
  decision,
  isOwnApplication,
  hasNext,
  onReject,
  onNext
}) {
  const isDecided = application.status !== "pending";
  const approveApplication = () => decision.mutate({ application });
  const isApproval = !decision.variables?.note;

  if (isDecided || isOwnApplication) {
    return (
      <>
        {isDecided ? (
          <AlreadyDecidedBanner submission={application} />
        ) : (
          <AlertBanner
            title="This is your own application"
            message="Another reviewer has to decide it."
          />
        )}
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
