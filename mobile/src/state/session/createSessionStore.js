import { createStore } from "zustand/vanilla";
import { createRecordStorage } from "../storage/createRecordStorage";
import { watchAccount } from "./watchAccount";

const SESSION_KEY = "session";

/**
 * Holds who is signed in. `status` is restoring, signedOut, signingIn or signedIn. The stored
 * session is shown without waiting for Auth, which can take a minute to start without signal.
 * `userStorage` belongs to one account, and is emptied and replaced when that account loses access.
 */
export function createSessionStore(services) {
  const { auth, clock, imageCache } = services;
  const deviceStorage = createRecordStorage(services, "device/");
  let stopAccountWatch;
  // Auth and account events change storage, so each waits for the one before it.
  let lastTransition = Promise.resolve();

  const store = createStore(() => ({
    status: "restoring",
    account: null,
    preferredView: null,
    userStorage: null,
    storageGeneration: 0,
    start,
    signOut,
    selectView
  }));

  function enqueueTransition(transition) {
    lastTransition = lastTransition.then(transition).catch(services.errorReporter.reportError);
    return lastTransition;
  }

  function start() {
    enqueueTransition(restoreSession);
    const unsubscribe = auth.subscribeToUserId((userId) =>
      enqueueTransition(() => handleUserId(userId))
    );
    return () => {
      unsubscribe();
      enqueueTransition(() => stopAccountWatch?.());
    };
  }

  async function restoreSession() {
    const session = await deviceStorage.getRecord(SESSION_KEY);
    if (!session) return store.setState({ status: "signedOut" });
    store.setState({
      ...session,
      status: "signedIn",
      userStorage: createUserStorage(session.account)
    });
  }

  async function handleUserId(userId) {
    stopAccountWatch?.();
    const { account } = store.getState();
    if (account && account.userId !== userId) await endSession();
    if (!userId) return store.setState({ status: "signedOut" });

    if (!store.getState().account) store.setState({ status: "signingIn" });
    stopAccountWatch = watchAccount(services, userId, (nextAccount) =>
      nextAccount ? enqueueTransition(() => updateAccount(nextAccount)) : signOut()
    );
  }

  async function updateAccount(nextAccount) {
    const { status, account, storageGeneration } = store.getState();
    if (status === "signedOut") return;

    const hasLostAccess = account !== null && isAccessReduced(account.access, nextAccount.access);
    if (hasLostAccess) await clearUserData();
    store.setState({
      status: "signedIn",
      account: { ...nextAccount, checkedAt: clock.getNow().toISOString() },
      ...((!account || hasLostAccess) && {
        userStorage: createUserStorage(nextAccount),
        storageGeneration: storageGeneration + 1
      })
    });
    await saveSession();
  }

  async function signOut() {
    await enqueueTransition(endSession);
    await auth.signOut();
  }

  async function endSession() {
    stopAccountWatch?.();
    await clearUserData();
    await deviceStorage.removeRecord(SESSION_KEY);
    store.setState({ status: "signedOut", account: null, preferredView: null, userStorage: null });
  }

  function selectView(preferredView) {
    store.setState({ preferredView });
    enqueueTransition(saveSession);
  }

  async function saveSession() {
    const { account, preferredView } = store.getState();
    if (account) await deviceStorage.setRecord(SESSION_KEY, { account, preferredView });
  }

  function clearUserData() {
    return Promise.all([store.getState().userStorage?.destroy(), imageCache.clear()]);
  }

  function createUserStorage({ userId }) {
    return createRecordStorage(services, `user/${userId}/`);
  }

  return store;
}

function isAccessReduced(access, nextAccess) {
  return (
    (access.memberStatus === "active" && nextAccess.memberStatus !== "active") ||
    (access.isReviewer && !nextAccess.isReviewer) ||
    access.venueIds.some((venueId) => !nextAccess.venueIds.includes(venueId))
  );
}
