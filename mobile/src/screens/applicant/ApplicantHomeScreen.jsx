import { QueryFallback } from "../../components/base/QueryFallback";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { useOwnApplication } from "../../state/applications/useOwnApplication";
import { ProfileButton } from "../account/ProfileButton";
import { ApplicationForm } from "./form/ApplicationForm";
import { PendingScreen } from "./PendingScreen";
import { PendingSkeleton } from "./PendingSkeleton";

export function ApplicantHomeScreen() {
  const query = useOwnApplication();

  if (query.data === undefined) {
    return (
      <ScreenLayout title="Application" headerTrailing={<ProfileButton />}>
        <QueryFallback query={query} skeleton={<PendingSkeleton />} />
      </ScreenLayout>
    );
  }
  if (query.data === null) {
    return <ApplicationForm title="Join the club" subtitle="It takes about two minutes" />;
  }
  return <PendingScreen query={query} />;
}
