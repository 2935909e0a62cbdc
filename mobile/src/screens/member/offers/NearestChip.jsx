import { toast } from "@tamagui/toast";
import { useMutation } from "@tanstack/react-query";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { FilterChip } from "../../../components/base/FilterChip";
import { useDevicePosition } from "../../../hooks/useDevicePosition";

const DENIED_MESSAGE = "Allow location in Settings to sort by distance.";
const NO_FIX_MESSAGE = "We can't find where you are right now.";

/** Sorts by distance, asking for location permission on first use. It is hidden once denied. */
export function NearestChip({ isSelected, onChange }) {
  const { permission, requestPosition } = useDevicePosition();
  const request = useMutation({
    mutationFn: () => requestPosition(),
    onSuccess({ position, problem }) {
      if (position) onChange(true);
      else toast(problem === "denied" ? DENIED_MESSAGE : NO_FIX_MESSAGE);
    },
    onError: () => void toast(NO_FIX_MESSAGE)
  });

  if (permission === null || permission === "denied") return null;
  return (
    <FilterChip
      label={request.isPending ? "Finding you…" : "Nearest"}
      icon={isSelected ? undefined : LocateFixed}
      isSelected={isSelected}
      disabled={request.isPending}
      onPress={() => (isSelected ? onChange(false) : request.mutate())}
    />
  );
}
