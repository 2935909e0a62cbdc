import { declinePartnerRequestSchema, formatCopenhagenDateTime } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { useState } from "react";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { Avatar } from "../../../components/base/Avatar";
import { ContentCard } from "../../../components/base/ContentCard";
import { EmptyState } from "../../../components/base/EmptyState";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { ListRow } from "../../../components/base/ListRow";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { PositionPreview } from "../../../components/map/PositionPreview";
import { useCallable } from "../../../state/queries/useCallable";
import { useServices } from "../../../state/ServicesContext";
import { useAccount } from "../../../state/session/SessionProvider";
import { usePartnerRequest } from "../../../state/venues/usePartnerRequests";
import { getFailureMessage } from "../../../utils/getFailureMessage";
import { useCloseScreen } from "../../shared/useCloseScreen";
import { PartnerRequestTag } from "../../shared/venues/PartnerRequestTag";
import { VenueFallbackScreen } from "../../shared/venues/VenueFallbackScreen";
import { VenueSummaryCard } from "../../shared/venues/VenueSummaryCard";
import { DecisionButtons } from "../DecisionButtons";
import { DECLINE_PRESETS } from "./venueNotePresets";
import { VenueNoteSheet } from "./VenueNoteSheet";

const TITLE = "Partner request";

export function PartnerRequestReviewScreen({ navigation, route }) {
  const query = usePartnerRequest(route.params.requestId);
  const request = query.data;
  if (request === undefined) return <VenueFallbackScreen title={TITLE} query={query} />;
  if (request === null) {
    return (
      <ScreenLayout title={TITLE} onBack={navigation.goBack}>
        <EmptyState
          title="This request is gone"
          message="Its sender has deleted their account."
          actionLabel="Go back"
          onAction={navigation.goBack}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      title={TITLE}
      subtitle={`Sent ${formatCopenhagenDateTime(new Date(request.submittedAt))}`}
      onBack={navigation.goBack}
      footer={<DecisionControls request={request} />}
    >
      <OfflineBanner query={query} />
      <VenueSummaryCard venue={request} statusTag={<PartnerRequestTag status={request.status} />} />
      <ContentCard paddingTop={6} gap={8}>
        <ListRow
          leading={<Avatar fullName={request.contactName} />}
          title={request.contactName}
          subtitle={request.email}
        />
        {request.message !== "" && <AppText selectable>{request.message}</AppText>}
      </ContentCard>
      <ContentCard padding={0} accessible role="img" aria-label="The venue's position on the map">
        <PositionPreview position={request} />
      </ContentCard>
    </ScreenLayout>
  );
}

function DecisionControls({ request }) {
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
    const decisionTime = formatCopenhagenDateTime(new Date(request.decidedAt));
    return (
      <AlertBanner
        title="Already decided"
        message={`It was ${request.status} on ${decisionTime}.`}
      />
    );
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
