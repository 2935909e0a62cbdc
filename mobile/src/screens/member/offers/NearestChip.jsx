import { toast } from "@tamagui/toast";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { FilterChip } from "../../../components/base/FilterChip";
import { useDevicePosition } from "../../../hooks/useDevicePosition";

/** Sorts by distance, asking for location permission on first use. It is hidden once denied. */
export function NearestChip({ isSelected, onChange }) {
  const { permission, requestPosition } = useDevicePosition();
  if (permission === null || permission === "denied") return null;

  async function handlePress() {
    if (isSelected) return onChange(false);
    const result = await requestPosition();
    if (result.position) onChange(true);
    else if (result.permission === "granted") toast("We can't find where you are right now.");
    else toast("Allow location in Settings to sort by distance.");
  }

  return (
    <FilterChip
      label="Nearest"
      icon={isSelected ? undefined : LocateFixed}
      isSelected={isSelected}
      onPress={handlePress}
    />
  );
}
