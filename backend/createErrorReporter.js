/**
 * Returns the functions' Bugsnag reporter. The client loads on the first report, which keeps it out
 * of every cold start. `options` is added to the client's configuration.
 */
export function createErrorReporter(getApiKey, options) {
  let clientPromise;

  async function createClient() {
    const { default: Bugsnag } = await import("@bugsnag/node");
    return Bugsnag.createClient({
      apiKey: getApiKey(),
      // Each function reports its own errors before it rethrows them.
      autoDetectErrors: false,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
      sendCode: false,
      logger: null,
      ...options
    });
  }

  async function sendReport(error, functionName) {
    clientPromise ??= createClient();
    const client = await clientPromise;
    function prepareEvent(event) {
      event.context = functionName;
      event.severity = "error";
    }
    // An instance can be frozen once its function returns, so the delivery is awaited.
    await new Promise((resolve) => client.notify(removeMessage(error), prepareEvent, resolve));
  }

  return {
    /** Never rejects, so a failed report cannot replace the error that it describes. */
    reportError: (error, { functionName }) => sendReport(error, functionName).catch(() => {})
  };
}

// A message can quote an address or a document, so only the name, code and stack frames are sent.
function removeMessage(error) {
  const report = new Error(String(error?.code ?? "unhandled"));
  report.name = error?.name ?? "Error";
  const frames = String(error?.stack).replace(error?.message, "").split("\n").slice(1);
  report.stack = [`${report.name}: ${report.message}`, ...frames].join("\n");
  return report;
}
