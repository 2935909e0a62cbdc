import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { ConfirmSheet } from "../../../components/base/ConfirmSheet";
import { ContentCard } from "../../../components/base/ContentCard";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { StatusTag } from "../../../components/base/StatusTag";
import { useCallable } from "../../../state/queries/useCallable";
import { ProfileComparison } from "../../shared/ProfileComparison";

/** The member's waiting change with a way to withdraw it, or why it was declined. */
export function ProfileChangeStatus({ change }) {
  const withdrawal = useCallable("withdrawProfileChange");
  const [isConfirming, setIsConfirming] = useState(false);

  if (change.status === "rejected") {
    return (
      <>
        <AlertBanner
          tone="warning"
          title="Change declined"
          message={change.reviewerNote}
          actionLabel="Dismiss"
          onAction={() => withdrawal.mutate()}
        />
        <FailureBanner error={withdrawal.error} />
      </>
    );
  }

  return (
    <ContentCard>
      <StatusTag label="Waiting for review" tone="highlight" icon={Hourglass} />
      <ProfileComparison change={change} />
      <AppText variant="caption" color="foregroundMuted">
        Your card keeps working as it is. We'll write when a reviewer has decided.
      </AppText>
      <ActionButton
        label="Withdraw"
        variant="quiet"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Withdraw your change?"
        message="Your card stays as it is, and you can send another name or photo."
        confirmLabel="Withdraw the change"
        cancelLabel="Keep waiting"
        isLoading={withdrawal.isPending}
        error={withdrawal.error}
        onConfirm={withdrawal.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </ContentCard>
  );
}
