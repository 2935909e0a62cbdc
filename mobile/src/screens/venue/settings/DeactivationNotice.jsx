import EyeOff from "lucide-react-native/icons/eye-off";
import { AlertBanner } from "../../../components/base/AlertBanner";

export function DeactivationNotice({ venue }) {
  if (venue.active) return null;
  return (
    <AlertBanner
      tone="warning"
      icon={EyeOff}
      title="Members can't see your venue"
      message={
        venue.deactivationNote
          ? `The club has deactivated it: “${venue.deactivationNote}”`
          : "The club has deactivated it."
      }
    />
  );
}
