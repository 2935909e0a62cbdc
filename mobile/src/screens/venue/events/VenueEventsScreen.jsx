import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function VenueEventsScreen() {
  return <ScreenLayout title="Events" />;
}
