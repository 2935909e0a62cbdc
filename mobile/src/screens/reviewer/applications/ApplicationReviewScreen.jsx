import UserRoundX from "lucide-react-native/icons/user-round-x";
import { useState } from "react";
import { EmptyState } from "../../../components/base/EmptyState";
import { QueryFallback } from "../../../components/base/QueryFallback";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { Skeleton, SkeletonBlock } from "../../../components/base/Skeleton";
import { useApplication } from "../../../state/applications/useApplicationReview";
import { useCloseScreen } from "../../shared/useCloseScreen";
import { PersonSummaryPlaceholder } from "../PersonSummaryPlaceholder";
import { ApplicationReview } from "./ApplicationReview";

/** Opens on `applicationId`, and moves through the queue in place. */
export function ApplicationReviewScreen({ navigation, route }) {
  const closeScreen = useCloseScreen();
  const [openedApplication, setOpenedApplication] = useState();
  const query = useApplication(
    openedApplication?.id ?? route.params.applicationId,
    openedApplication
  );

  if (query.data) {
    return <ApplicationReview query={query} onOpen={setOpenedApplication} onClose={closeScreen} />;
  }
  return (
    <ScreenLayout title="Application" onBack={navigation.goBack}>
      {query.data === null ? (
        <EmptyState
          icon={UserRoundX}
          title="This application is gone"
          message="The applicant deleted their data."
          actionLabel="Back to the queue"
          onAction={navigation.goBack}
        />
      ) : (
        <QueryFallback query={query} skeleton={<ReviewSkeleton />} />
      )}
    </ScreenLayout>
  );
}

function ReviewSkeleton() {
  return (
    <Skeleton gap={12}>
      <PersonSummaryPlaceholder />
      <SkeletonBlock height={380} borderRadius="panel" />
    </Skeleton>
  );
}
