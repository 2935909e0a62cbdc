import { toast } from "@tamagui/toast";
import Lock from "lucide-react-native/icons/lock";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useApplicationDecision } from "../../../state/applications/useApplicationDecision";
import {
  useNextApplication,
  useSameNameMembers
} from "../../../state/applications/useApplicationReview";
import { useServices } from "../../../state/ServicesContext";
import { useAccount } from "../../../state/session/SessionProvider";
import { SIZES } from "../../../theme/designTokens";
import { formatElapsedTime } from "../../../utils/formatElapsedTime";
import { joinDetails } from "../../../utils/textFormats";
import { IconLine } from "../../shared/IconLine";
import { PersonSummary } from "../PersonSummary";
import { DecisionFooter } from "./DecisionFooter";
import { EarlierAttempts } from "./EarlierAttempts";
import { ProofFrame } from "./ProofFrame";
import { QueueHeader } from "./QueueHeader";
import { RejectionSheet } from "./RejectionSheet";
import { SameNameWarnings } from "./SameNameWarnings";

export function ApplicationReview({ query, onOpen, onClose }) {
  const { haptics } = useServices();
  const now = useCurrentTime();
  const [isRejecting, setIsRejecting] = useState(false);
  const scrollViewRef = useRef(null);
  const nextApplication = useNextApplication(query.data);
  const decision = useApplicationDecision({ onSuccess: finishDecision });
  // The listener reports this reviewer's own decision before the call returns.
  const application = decision.isPending ? decision.variables.application : query.data;
  const { id, attemptNumber, submittedAt } = application;
  const isOwnApplication = useAccount().userId === application.userId;
  // Subscribing now lets the next application open with its warning already there.
  useSameNameMembers(nextApplication);

  function openNext() {
    decision.reset();
    setIsRejecting(false);
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
    if (nextApplication) onOpen(nextApplication);
    else onClose();
  }

  function finishDecision({ memberNumber }, { application: { fullName } }) {
    haptics.playSuccess();
    toast(memberNumber ? `${fullName} is now ${memberNumber}` : `${fullName} has your note`);
    openNext();
  }

  return (
    <ScreenLayout
      isScrollable={false}
      footer={
        <DecisionFooter
          application={application}
          decision={decision}
          isOwnApplication={isOwnApplication}
          hasNext={Boolean(nextApplication)}
          onReject={() => setIsRejecting(true)}
          onNext={openNext}
        />
      }
    >
      <QueueHeader
        application={application}
        canSkip={Boolean(nextApplication) && !decision.isPending}
        onBack={onClose}
        onSkip={openNext}
      />
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <OfflineBanner query={query} />
        <PersonSummary
          person={application}
          detail={joinDetails(
            `Sent ${formatElapsedTime(submittedAt, now)} ago`,
            attemptNumber === 1 ? "first application" : `attempt ${attemptNumber}`
          )}
        />
        <SameNameWarnings application={application} />
        <ProofFrame proofUrl={application.proofUrl} nextProofUrl={nextApplication?.proofUrl} />
        {application.status === "pending" && !isOwnApplication && (
          <IconLine icon={Lock} variant="caption">
            The proof is deleted when you approve.
          </IconLine>
        )}
        <EarlierAttempts application={application} />
      </ScrollView>
      <RejectionSheet
        key={id}
        fullName={application.fullName}
        isOpen={isRejecting}
        onClose={() => setIsRejecting(false)}
        onSubmit={({ note }) => decision.mutateAsync({ application, note })}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SIZES.gutter, paddingBottom: 16 }
});
