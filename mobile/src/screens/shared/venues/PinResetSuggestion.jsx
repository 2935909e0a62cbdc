import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import { AlertBanner } from "../../../components/base/AlertBanner";

/** Shown in the dashboard from a colleague's removal until the PIN is reset. */
export function PinResetSuggestion({ venue }) {
  const navigation = useNavigation();
  if (!venue.isPinResetSuggested) return null;
  return (
    <AlertBanner
      tone="warning"
      icon={KeyRound}
      message="Someone who left may still know your PIN."
      actionLabel="Reset PIN"
      onAction={() => navigation.navigate("VenuePin")}
    />
  );
}
