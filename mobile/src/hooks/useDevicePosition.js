import { isInsideCity, MINUTE_MS } from "@fyraften/domain";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useServices } from "../state/ServicesContext";

// Neither query is stored, so the position stays in memory.
const PERMISSION_KEY = ["locationPermission"];
const POSITION_KEY = ["devicePosition"];

/**
 * Returns `{ permission, position, requestPosition }`. `permission` is "granted", "denied",
 * "undetermined", or null until it has been read. `position` is `{ lat, lng }` or null. Both are
 * reread when the app returns to the foreground. Only `requestPosition` can show a prompt.
 */
export function useDevicePosition() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: permission = null } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission()
  });
  const isGranted = permission === "granted";
  const { data: position = null } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: () => location.getPosition().catch(() => null),
    enabled: isGranted,
    staleTime: MINUTE_MS
  });

  /**
   * Resolves to `{ permission, position, problem }`. `problem` is "denied" or "noFix" with a null
   * position, "outsideCity", or null.
   */
  async function requestPosition({ isPrecise = false } = {}) {
    const answer = await location.requestPermission();
    const currentPosition =
      answer === "granted"
        ? await location.getPosition({ canPrompt: true, isPrecise }).catch(() => null)
        : null;
    queryClient.setQueryData(POSITION_KEY, currentPosition);
    queryClient.setQueryData(PERMISSION_KEY, answer);
    return {
      permission: answer,
      position: currentPosition,
      problem: getProblem(answer, currentPosition)
    };
  }

  return { permission, position: isGranted ? position : null, requestPosition };
}

function getProblem(permission, position) {
  if (permission !== "granted") return "denied";
  if (!position) return "noFix";
  return isInsideCity(position) ? null : "outsideCity";
}
