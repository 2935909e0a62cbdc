import { getEffectiveAccess, hasCurrentClaims, SECOND_MS } from "@fyraften/domain";

const RETRY_DELAY_MS = 5 * SECOND_MS;

/**
 * Listens to the user document and keeps the ID token's claims equal to it. `onAccount` gets
 * `{ userId, email, access }`, or null when the account has been deleted. Returns a stop function.
 */
export function watchAccount({ auth, database, functions }, userId, onAccount) {
  let latestUser;
  let unsubscribe;
  let retryTimerId;

  function startListener() {
    unsubscribe = database.subscribe({ document: `users/${userId}` }, handleUser, scheduleRestart);
  }

  function stopListener() {
    latestUser = undefined;
    clearTimeout(retryTimerId);
    unsubscribe();
  }

  function scheduleRestart() {
    stopListener();
    retryTimerId = setTimeout(startListener, RETRY_DELAY_MS);
  }

  async function handleUser(user) {
    latestUser = user;
    if (!user) return onAccount(null);

    try {
      const claims = await getCurrentClaims(user);
      if (user !== latestUser) return;
      onAccount({ userId, email: user.email, access: getEffectiveAccess(user, claims) });
    } catch {
      if (user === latestUser) scheduleRestart();
    }
  }

  async function getCurrentClaims(user) {
    const cachedClaims = await auth.getClaims({ forceRefresh: false });
    if (hasCurrentClaims(user, cachedClaims)) return cachedClaims;

    const refreshedClaims = await auth.getClaims({ forceRefresh: true });
    if (hasCurrentClaims(user, refreshedClaims) || user !== latestUser) return refreshedClaims;

    // The function that changed the document has not set the claims yet, or crashed before it did.
    await functions.call("repairClaims");
    return auth.getClaims({ forceRefresh: true });
  }

  startListener();
  return stopListener;
}
