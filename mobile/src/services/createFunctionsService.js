import { httpsCallable } from "firebase/functions";
import { applyTimeout, REQUEST_TIMEOUT_MS } from "../utils/applyTimeout";
import { RequestError } from "../utils/RequestError";

export function createFunctionsService({ functions, baseUrl, connectivity, errorReporter }) {
  return {
    baseUrl,

    /** Resolves to the callable's result, or rejects with a RequestError. */
    async call(functionName, input = {}, { timeoutMs = REQUEST_TIMEOUT_MS } = {}) {
      if (!connectivity.isOnline()) {
        throw new RequestError("offline", `${functionName} was not sent: the device is offline`);
      }
      try {
        // The SDK's own timeout starts only after it has fetched a token, which can hang too.
        const request = httpsCallable(functions, functionName, { timeout: timeoutMs })(input);
        return (await applyTimeout(request, timeoutMs)).data;
      } catch (error) {
        const requestError = convertError(error, functionName);
        errorReporter.reportFailedCall({ functionName, code: requestError.reason });
        throw requestError;
      }
    }
  };
}

// A network failure arrives as "internal" and a failed token refresh as "unauthenticated", so only
// an answer with details.reason is a refusal.
function convertError(error, functionName) {
  if (error instanceof RequestError) return error;
  const { details } = error;
  if (!details?.reason)
    return new RequestError("unavailable", `${functionName} failed with ${error.code}`);
  return new RequestError(details.reason, error.message, { isRefusal: true, details });
}
