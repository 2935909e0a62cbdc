import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function VenueRedemptionsScreen() {
  return <ScreenLayout title="Redemptions" />;
}
