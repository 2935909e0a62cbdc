import { formatCopenhagenDateTime } from "@fyraften/domain";
import { AlertBanner } from "../../components/base/AlertBanner";

/** `submission` is an application or a partner request that is no longer pending. */
export function AlreadyDecidedBanner({ submission: { status, decidedAt } }) {
  return (
    <AlertBanner
      title="Already decided"
      message={`It was ${status} on ${formatCopenhagenDateTime(new Date(decidedAt))}.`}
    />
  );
}
