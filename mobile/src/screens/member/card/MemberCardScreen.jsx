import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function MemberCardScreen() {
  return <ScreenLayout title="Your card" />;
}
