import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function OffersScreen() {
  return <ScreenLayout title="Offers" />;
}
