import { QueryFallback } from "../../components/base/QueryFallback";
import { ScreenLayout } from "../../components/base/ScreenLayout";
import { CardsSkeleton } from "../../components/base/Skeleton";
import { useOwnApplication } from "../../state/applications/useOwnApplication";
import { ProfileButton } from "../account/ProfileButton";
import { ApplicationForm } from "./form/ApplicationForm";
import { PendingScreen } from "./PendingScreen";

export function ApplicantHomeScreen() {
  const query = useOwnApplication();

  if (query.data === undefined) {
    return (
      <ScreenLayout title="Application" headerTrailing={<ProfileButton />}>
        <QueryFallback query={query} skeleton={<CardsSkeleton cardHeight={160} />} />
      </ScreenLayout>
    );
  }
  if (query.data === null) {
    return <ApplicationForm title="Join the club" subtitle="It takes about two minutes" />;
  }
  return <PendingScreen query={query} />;
}
