import { useEffect, useState } from "react";
import { useServices } from "../ServicesContext";

/** Returns the current ID token, null when there is none, and undefined until Auth has started. */
export function useIdToken() {
  const { auth } = useServices();
  const [idToken, setIdToken] = useState(undefined);
  useEffect(() => auth.subscribeToIdToken(setIdToken), [auth]);
  return idToken;
}
