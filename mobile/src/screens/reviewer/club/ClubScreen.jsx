import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function ClubScreen() {
  return <ScreenLayout title="Club" />;
}
