import { MINUTE_MS, SECOND_MS } from "@fyraften/domain";
import { sendEntry } from "./sendEntry";

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Sends the current account's queued entries on reconnect, on foreground and with backoff. */
export function createQueueSender(services, queueEntries) {
  const { appLifecycle, connectivity } = services;
  let isStarted = false;
  let isFlushRequested = false;
  let activeFlush = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimerId;

  function startSending() {
    isStarted = true;
    const unsubscribes = [connectivity, appLifecycle].map((source) =>
      source.subscribe((isActive) => {
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        if (isActive) flushEntries();
      })
    );
    return () => {
      isStarted = false;
      clearTimeout(retryTimerId);
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }

  /** Resolves when each queued entry has been tried. Only one request is in flight at a time. */
  function flushEntries() {
    isFlushRequested = true;
    activeFlush ??= runRequestedFlushes();
    return activeFlush;
  }

  async function runRequestedFlushes() {
    await queueEntries.waitForLoad();
    while (isFlushRequested) {
      isFlushRequested = false;
      await sendQueuedEntries();
    }
    activeFlush = null;
  }

  async function sendQueuedEntries() {
    clearTimeout(retryTimerId);
    const delaysMs = [];
    for (const entry of listQueuedEntries()) {
      // The account can change, or the entry be discarded, during the previous request.
      if (isStarted && listQueuedEntries().includes(entry)) delaysMs.push(await settleEntry(entry));
    }

    const delayMs = Math.min(...delaysMs);
    if (delayMs === Infinity) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else if (isStarted && connectivity.isOnline()) {
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      retryTimerId = setTimeout(flushEntries, delayMs);
    }
  }

  /** Resolves to the delay before `entry` is sent again, which is Infinity after a final answer. */
  async function settleEntry(entry) {
    const { result, refusal } = await sendEntry(services, entry, { isQueued: true });
    if (!result && !refusal) return retryDelayMs;
    if (refusal?.reason === "pin_locked") return refusal.details.retryAfterMs;

    const outcome = result
      ? { ...result, status: "recorded" }
      : { status: "refused", reason: refusal.reason };
    await queueEntries.updateEntry(entry.clientId, { ...outcome, pin: null, hasNotice: true });
    return Infinity;
  }

  function listQueuedEntries() {
    return queueEntries.store.getState().entries.filter((entry) => entry.status === "queued");
  }

  return { startSending, flushEntries };
}
