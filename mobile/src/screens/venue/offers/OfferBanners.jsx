import { useNavigation } from "@react-navigation/native";
import { AlertBanner } from "../../../components/base/AlertBanner";

export function MissingPinBanner() {
  const navigation = useNavigation();
  return (
    <AlertBanner
      tone="warning"
      message="You need a PIN before you can publish. Staff type it to confirm a discount."
      actionLabel="Set PIN"
      onAction={() => navigation.navigate("VenuePin")}
    />
  );
}

export function TakedownBanner({ note }) {
  return <AlertBanner tone="warning" title="The club took this offer down" message={note} />;
}
