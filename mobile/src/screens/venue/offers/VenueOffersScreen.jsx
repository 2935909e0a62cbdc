import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function VenueOffersScreen() {
  return <ScreenLayout title="Offers" />;
}
