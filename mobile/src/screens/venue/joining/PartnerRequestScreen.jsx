import { ActionButton } from "../../../components/base/ActionButton";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { useAndroidBackButton } from "../../../hooks/useAndroidBackButton";
import { useOwnPartnerRequest } from "../../../state/venues/usePartnerRequests";
import { ProfileButton } from "../../account/ProfileButton";
import { PartnerIntroduction } from "./PartnerIntroduction";
import { PartnerRequestSkeleton } from "./PartnerRequestSkeleton";
import { PartnerRequestStatus } from "./PartnerRequestStatus";
import { usePartnerRequestView } from "./usePartnerRequestView";

const STATUS_HEADERS = {
  pending: { title: "Request sent", subtitle: "A person reads each one" },
  declined: { title: "Not this time", subtitle: "Change it and resend" },
  approved: { title: "You're a partner", subtitle: "Your dashboard is ready" }
};

export function PartnerRequestScreen({ navigation }) {
  const query = useOwnPartnerRequest();
  const request = query.data;
  const { isAwaited, hasDashboard, openDashboard, leaveView } = usePartnerRequestView(request);
  useAndroidBackButton(leaveView);
  const layoutProps = {
    title: "Become a partner",
    onBack: leaveView,
    headerTrailing: <ProfileButton />
  };
  const openForm = (params) => navigation.navigate("PartnerRequestForm", params);

  if (request === undefined) {
    return (
      <ScreenLayout {...layoutProps}>
        <QueryFallback query={query} skeleton={<PartnerRequestSkeleton />} />
      </ScreenLayout>
    );
  }

  const hasLeftVenue = request?.status === "approved" && !hasDashboard && !isAwaited;
  if (request === null || hasLeftVenue) {
    return (
      <ScreenLayout
        {...layoutProps}
        footer={<ActionButton label="Describe your venue" onPress={() => openForm()} />}
      >
        <OfflineBanner query={query} />
        <PartnerIntroduction />
      </ScreenLayout>
    );
  }

  const footerByStatus = {
    declined: (
      <ActionButton
        label="Change and resend"
        onPress={() => openForm({ declinedRequest: request })}
      />
    ),
    approved: (
      <>
        <ActionButton
          label="Open the dashboard"
          isLoading={!hasDashboard}
          onPress={openDashboard}
        />
        <ActionButton label="Add another venue" variant="quiet" onPress={() => openForm()} />
      </>
    )
  };
  return (
    <ScreenLayout
      {...layoutProps}
      {...STATUS_HEADERS[request.status]}
      footer={footerByStatus[request.status]}
    >
      <OfflineBanner query={query} />
      <PartnerRequestStatus request={request} />
    </ScreenLayout>
  );
}
