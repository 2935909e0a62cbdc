import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { ContentCard } from "../../../components/base/ContentCard";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { useCallable } from "../../../state/queries/useCallable";
import { VisitSharingSwitch } from "./VisitSharingSwitch";

/** Saves the member's choice before `onContinue`, so that the first friend sees nothing unasked. */
export function SharingNoticeSheet({ isSharing, onContinue, onClose }) {
  const [shareVisits, setShareVisits] = useState(isSharing);
  const change = useCallable("setVisitSharing");

  return (
    <BottomSheet
      isOpen
      title="Friends see where you've been"
      onClose={onClose}
      footer={
        <>
          <FailureBanner error={change.error} />
          <ActionButton
            label="Continue"
            isLoading={change.isPending}
            onPress={() => change.mutate({ shareVisits }, { onSuccess: onContinue })}
          />
        </>
      }
    >
      <AppText color="foregroundMuted">
        Friends see the venue and date of your recent visits, and each new one shows up as soon as
        you use an offer. They never see the offer or what you saved.
      </AppText>
      <ContentCard paddingVertical={2} paddingHorizontal={12}>
        <VisitSharingSwitch isOn={shareVisits} onChange={setShareVisits} />
      </ContentCard>
      <AppText variant="caption" color="foregroundMuted">
        You can change this in Profile at any time.
      </AppText>
    </BottomSheet>
  );
}
