import { toast } from "@tamagui/toast";
import { useServices } from "../../../state/ServicesContext";
import { getLinkTarget } from "../../../utils/menuLinks";

/** Returns a function that hands an http or https URL to the system, and ignores any other. */
export function useOpenInSystem() {
  const { linking } = useServices();

  return async function openInSystem(url) {
    if (getLinkTarget(url) === null) return;
    try {
      await linking.openUrl(url);
    } catch {
      toast("No app on this phone can open the menu.");
    }
  };
}
