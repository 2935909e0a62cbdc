import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function VenueMapScreen() {
  return <ScreenLayout title="Map" />;
}
