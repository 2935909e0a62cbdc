import { getFailureMessage } from "../../utils/getFailureMessage";
import { AlertBanner } from "./AlertBanner";

/** Shows `error`, if any. `onRetry` is offered unless the server refused. */
export function FailureBanner({ error, onRetry }) {
  if (!error) return null;
  return (
    <AlertBanner
      tone="danger"
      message={getFailureMessage(error)}
      actionLabel="Try again"
      onAction={error.isRefusal ? undefined : onRetry}
    />
  );
}
