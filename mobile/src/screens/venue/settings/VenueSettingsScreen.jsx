import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function VenueSettingsScreen() {
  return <ScreenLayout title="Venue" />;
}
