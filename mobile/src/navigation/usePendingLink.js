import { useCallback, useEffect, useState } from "react";
import { useServices } from "../state/ServicesContext";
import { parseDeepLink } from "../utils/parseDeepLink";

/** Holds the route of the last opened link until it is cleared, so a link can wait for sign-in. */
export function usePendingLink() {
  const { linking } = useServices();
  const [route, setRoute] = useState(null);

  useEffect(() => linking.subscribeToUrls((url) => setRoute(parseDeepLink(url))), [linking]);

  return { route, clear: useCallback(() => setRoute(null), []) };
}
