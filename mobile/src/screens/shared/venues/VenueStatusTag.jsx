import EyeOff from "lucide-react-native/icons/eye-off";
import { StatusTag } from "../../../components/base/StatusTag";

export function VenueStatusTag({ venue }) {
  if (!venue.active) return <StatusTag tone="danger" icon={EyeOff} label="Deactivated" />;
  return <StatusTag tone="success" label="Shown to members" />;
}
