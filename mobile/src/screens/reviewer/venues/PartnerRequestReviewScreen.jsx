import { formatCopenhagenDateTime } from "@fyraften/domain";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import { AppText } from "../../../components/base/AppText";
import { Avatar } from "../../../components/base/Avatar";
import { ContentCard } from "../../../components/base/ContentCard";
import { EmptyState } from "../../../components/base/EmptyState";
import { ListRow } from "../../../components/base/ListRow";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { PositionPreview } from "../../../components/map/PositionPreview";
import { usePartnerRequest } from "../../../state/venues/usePartnerRequests";
import { PartnerRequestTag } from "../../shared/venues/PartnerRequestTag";
import { VenueFallbackScreen } from "../../shared/venues/VenueFallbackScreen";
import { VenueSummaryCard } from "../../shared/venues/VenueSummaryCard";
import { PartnerRequestDecision } from "./PartnerRequestDecision";

const TITLE = "Partner request";

export function PartnerRequestReviewScreen({ navigation, route }) {
  const query = usePartnerRequest(route.params.requestId);
  const request = query.data;
  if (request === undefined) return <VenueFallbackScreen title={TITLE} query={query} />;
  if (request === null) {
    return (
      <ScreenLayout title={TITLE} onBack={navigation.goBack}>
        <EmptyState
          icon={UserRoundX}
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
      footer={<PartnerRequestDecision request={request} />}
    >
      <OfflineBanner query={query} />
      <VenueSummaryCard venue={request} statusTag={<PartnerRequestTag status={request.status} />} />
      <ContentCard paddingVertical={6} gap={4}>
        <ListRow
          leading={<Avatar fullName={request.contactName} />}
          title={request.contactName}
          subtitle={request.email}
        />
        {request.message !== "" && (
          <AppText selectable style={{ paddingBottom: 10 }}>
            {request.message}
          </AppText>
        )}
      </ContentCard>
      <ContentCard padding={0} accessible role="img" aria-label="The venue's position on the map">
        <PositionPreview position={request} />
      </ContentCard>
    </ScreenLayout>
  );
}
