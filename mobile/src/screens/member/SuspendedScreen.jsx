import { ScreenLayout } from "../../components/base/ScreenLayout";

export function SuspendedScreen() {
  return <ScreenLayout title="Suspended" />;
}
