import { ScreenLayout } from "../../../components/base/ScreenLayout";

export function ApplicationQueueScreen() {
  return <ScreenLayout title="Applications" />;
}
