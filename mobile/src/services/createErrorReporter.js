export function createErrorReporter() {
  return { reportError() {}, reportFailedCall() {} };
}
