import Bugsnag from "@bugsnag/expo";

// Bugsnag copies a thrown value that is not an Error into one of these metadata sections.
const THROWN_VALUE_SECTIONS = [
  "ErrorUtils globalHandler",
  "promise rejection tracking",
  "notify()",
  "error cause"
];

/** Starts Bugsnag with `options`. It reports unhandled errors and promise rejections by itself. */
export function createErrorReporter(options) {
  const client = Bugsnag.createClient({
    ...options,
    // Breadcrumbs would carry console output and request addresses.
    enabledBreadcrumbTypes: [],
    // A session is a request, so the entry point starts it after the first paint.
    autoTrackSessions: false,
    collectUserIp: false,
    logger: null,
    onError: removeMessages
  });
  const reportedFailures = new Set();

  return {
    startSession: () => void client.startSession(),

    reportError: (error) => client.notify(error),

    /** Reports each kind of failure once a run, since the queue retries for as long as it fails. */
    reportFailedCall({ functionName, code }) {
      const errorClass = `${functionName} failed with ${code}`;
      if (reportedFailures.has(errorClass)) return;
      reportedFailures.add(errorClass);

      client.notify({ name: errorClass, message: code }, (event) => {
        event.severity = "info";
        event.context = functionName;
        event.groupingHash = errorClass;
      });
    }
  };
}

// A message can quote what was typed, so an event keeps only each error's class and stack frames.
function removeMessages(event) {
  for (const error of event.errors) {
    error.errorMessage = "";
    // The parser reads each further line of a message as a frame without a position.
    error.stacktrace = error.stacktrace.filter((frame) => frame.lineNumber !== undefined);
  }
  for (const section of THROWN_VALUE_SECTIONS) {
    event.clearMetadata(section);
  }
}
