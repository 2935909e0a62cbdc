import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function VenueDirectoryScreen() {
  return <ScreenLayout title="Venues" />;
}
