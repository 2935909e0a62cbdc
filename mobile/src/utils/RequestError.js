/**
 * A failed call or query. With `isRefusal` the server answered and `reason` is final; otherwise
 * `reason` is offline, timeout or unavailable, and a retry can succeed.
 */
export class RequestError extends Error {
  constructor(reason, message, { isRefusal = false, details = {} } = {}) {
    super(message);
    this.name = "RequestError";
    this.reason = reason;
    this.isRefusal = isRefusal;
    this.details = details;
  }
}
