import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function FriendsScreen() {
  return <ScreenLayout title="Friends" />;
}
