import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function MemberDirectoryScreen() {
  return <ScreenLayout title="Members" />;
}
