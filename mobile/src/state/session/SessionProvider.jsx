import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../ServicesContext";
import { createSessionStore } from "./createSessionStore";
import { getActiveView } from "./views";

const SessionContext = createContext(null);
const AccountContext = createContext(null);

export function SessionProvider({ children }) {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services));
  const account = useStore(store, (session) => session.account);
  useEffect(() => store.getState().startSession(), [store]);

  return (
    <SessionContext value={store}>
      <AccountContext value={account}>{children}</AccountContext>
    </SessionContext>
  );
}

export function useSession(selector) {
  return useStore(useContext(SessionContext), useShallow(selector));
}

/** Returns `{ userId, email, access, checkedAt }`, or null while signed out. */
export function useAccount() {
  return useContext(AccountContext);
}

export function useActiveView() {
  return useSession(
    ({ account, preferredView }) => account && getActiveView(account.access, preferredView)
  );
}

export function useUserStorage() {
  return useSession((session) => session.userStorage);
}
