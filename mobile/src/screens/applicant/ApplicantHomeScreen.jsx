import { ScreenLayout } from "../../components/base/ScreenLayout";

export function ApplicantHomeScreen() {
  return <ScreenLayout title="Apply" />;
}
