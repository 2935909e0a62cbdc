import { ScreenLayout } from "../../components/base/ScreenLayout";

export function WelcomeScreen() {
  return <ScreenLayout title="Welcome" />;
}
