import { useNavigation } from "@react-navigation/native";
import { AlertBanner } from "../../../components/base/AlertBanner";

export function MissingPinBanner({ tone }) {
  const navigation = useNavigation();
  return (
    <AlertBanner
      tone={tone}
      message="You need a PIN before you can publish."
      actionLabel="Set PIN"
      onAction={() => navigation.navigate("VenuePin")}
    />
  );
}

export function TakedownBanner({ note }) {
  return <AlertBanner tone="warning" title="The club took this offer down" message={note} />;
}
