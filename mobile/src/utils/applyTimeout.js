import { RequestError } from "./RequestError";

export const REQUEST_TIMEOUT_MS = 15_000;

/** Settles like `promise`, or rejects with the reason "timeout" after `timeoutMs`. */
export function applyTimeout(promise, timeoutMs = REQUEST_TIMEOUT_MS) {
  return new Promise((resolve, reject) => {
    const timerId = setTimeout(
      () => reject(new RequestError("timeout", `no response within ${timeoutMs} ms`)),
      timeoutMs
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timerId));
  });
}
