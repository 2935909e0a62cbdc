import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function PartnerRequestScreen() {
  return <ScreenLayout title="Become a partner" />;
}
