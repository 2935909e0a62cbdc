import { ScreenLayout } from "../../components/base/ScreenLayout";

export function MemberProfileScreen() {
  return <ScreenLayout title="Profile" />;
}
