import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function EventsScreen() {
  return <ScreenLayout title="Events" />;
}
