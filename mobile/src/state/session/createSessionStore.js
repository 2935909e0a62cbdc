import * as v from "valibot";
import { createStore } from "zustand/vanilla";
import { createPinLockStorage } from "../redemptions/createPinLockStorage";
import { createRedemptionQueue } from "../redemptions/createRedemptionQueue";
import { createRecordStorage } from "../storage/createRecordStorage";
import { watchAccount } from "./watchAccount";

const SESSION_KEY = "session";
const SIGN_OUT_KEY = "isSignOutPending";
const USER_KEY_PREFIX = "user/";

const storedSessionSchema = v.object({
  account: v.object({
    userId: v.string(),
    checkedAt: v.string(),
    access: v.object({ venueIds: v.array(v.string()) })
  })
});

/**
 * Holds who is signed in. `status` is restoring, signedOut, signingIn or signedIn. The stored
 * session is shown without waiting for Auth, which can take a minute to start without signal.
 * `userStorage` belongs to one account, and is emptied and replaced when that account loses access.
 * `redemptionQueue` outlives both, so that an unsent entry survives a suspension.
 */
export function createSessionStore(services) {
  const { appLifecycle, auth, clock, errorReporter, imageCache, photos } = services;
  const deviceStorage = createRecordStorage(services, "device/");
  const redemptionQueue = createRedemptionQueue(services);
  let accountWatch = null;
  let isSigningOut = false;
  // Auth and account events change storage, so each waits for the one before it.
  let lastTransition = Promise.resolve();

  const store = createStore(() => ({
    status: "restoring",
    account: null,
    preferredView: null,
    userStorage: null,
    storageGeneration: 0,
    redemptionQueue,
    startSession,
    signOut,
    discardQueueAndSignOut,
    recheckAccount,
    selectView
  }));

  function enqueueTransition(transition) {
    lastTransition = lastTransition.then(transition).catch(errorReporter.reportError);
    return lastTransition;
  }

  function startSession() {
    const stopQueue = redemptionQueue.startSending();
    enqueueTransition(restoreSession);
    const stopAuthWatch = auth.subscribeToUserId((userId) =>
      enqueueTransition(() => handleUserId(userId))
    );
    const stopLifecycleWatch = appLifecycle.subscribe(
      (isForeground) => isForeground && recheckAccount()
    );
    return () => {
      stopQueue();
      stopAuthWatch();
      stopLifecycleWatch();
      enqueueTransition(stopAccountWatch);
    };
  }

  async function restoreSession() {
    // Auth signs out only once it has started, and the app can be closed before then.
    if (await deviceStorage.getRecord(SIGN_OUT_KEY))
      return void signOut().catch(errorReporter.reportError);

    const session = await deviceStorage.getRecord(SESSION_KEY);
    if (!v.is(storedSessionSchema, session)) return store.setState({ status: "signedOut" });

    redemptionQueue.setUserId(session.account.userId);
    store.setState({
      ...session,
      status: "signedIn",
      userStorage: createUserStorage(session.account)
    });
  }

  async function handleUserId(userId) {
    // An Auth that is still starting reports its stored user once before it signs out.
    if (isSigningOut) return;

    stopAccountWatch();
    const { account } = store.getState();
    if (account && account.userId !== userId) await endSession();
    if (!userId) return store.setState({ status: "signedOut" });

    if (!store.getState().account) {
      store.setState({ status: "signingIn" });
      // A lost session record leaves the records of its account behind.
      await removeAllUserRecords();
    }
    startAccountWatch(userId);
  }

  function startAccountWatch(userId) {
    const stop = watchAccount(services, userId, (nextAccount) =>
      nextAccount ? enqueueTransition(() => updateAccount(nextAccount)) : discardQueueAndSignOut()
    );
    accountWatch = { userId, stop };
  }

  function stopAccountWatch() {
    accountWatch?.stop();
    accountWatch = null;
  }

  /** Makes the server confirm the account again, which renews `account.checkedAt`. */
  function recheckAccount() {
    enqueueTransition(() => accountWatch && handleUserId(accountWatch.userId));
  }

  async function updateAccount(nextAccount) {
    // The account can have been signed out or replaced while this update waited.
    if (nextAccount.userId !== accountWatch?.userId) return;

    const { account, storageGeneration } = store.getState();
    const hasLostAccess = account !== null && isAccessReduced(account.access, nextAccount.access);
    if (hasLostAccess) await clearUserData();
    redemptionQueue.setUserId(nextAccount.userId);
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

  /** Unsent redemptions stay on the phone, hidden, until their account signs in again. */
  async function signOut() {
    isSigningOut = true;
    try {
      await deviceStorage.setRecord(SIGN_OUT_KEY, true);
      await enqueueTransition(endSession);
      await auth.signOut();
    } finally {
      isSigningOut = false;
    }
    await deviceStorage.removeRecord(SIGN_OUT_KEY);
  }

  /** Leaves nothing of the account on the phone. A deleted account ends this way too. */
  async function discardQueueAndSignOut() {
    await redemptionQueue.discardEntries(store.getState().account?.userId ?? accountWatch?.userId);
    await signOut();
  }

  async function endSession() {
    stopAccountWatch();
    redemptionQueue.setUserId(null);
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
    return Promise.all([
      store.getState().userStorage?.destroy() ?? removeAllUserRecords(),
      redemptionQueue.removeAcknowledgedEntries(),
      createPinLockStorage(services).removeLocks(),
      imageCache.clear().catch(errorReporter.reportError),
      photos.deleteStoredPhotos().catch(errorReporter.reportError)
    ]);
  }

  function removeAllUserRecords() {
    return createRecordStorage(services, USER_KEY_PREFIX).destroy();
  }

  function createUserStorage({ userId }) {
    return createRecordStorage(services, `${USER_KEY_PREFIX}${userId}/`);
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
