import { toast } from "@tamagui/toast";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { ActionButton } from "../../../components/base/ActionButton";
import { useDevicePosition } from "../../../hooks/useDevicePosition";

const PROBLEM_MESSAGES = {
  denied: "Location is off for Fyraften. You can allow it in your phone's settings.",
  noFix: "We can't find you right now. Check that location is on, and try again.",
  outsideCity: "You're outside Copenhagen, so the map stays on the city."
};

/** Asks for permission on first use, and gives `onLocated` a position inside the city. */
export function NearMeButton({ onLocated }) {
  const { permission, requestPosition } = useDevicePosition();
  const request = useMutation({
    mutationFn: () => requestPosition(),
    onSuccess({ position, problem }) {
      if (problem) toast(PROBLEM_MESSAGES[problem]);
      else onLocated(position);
    },
    onError: () => void toast(PROBLEM_MESSAGES.noFix)
  });
  if (permission === null || permission === "denied") return null;

  return (
    <ActionButton
      label="Near me"
      icon={LocateFixed}
      variant="quiet"
      isCompact
      isLoading={request.isPending}
      onPress={() => request.mutate()}
    />
  );
}
