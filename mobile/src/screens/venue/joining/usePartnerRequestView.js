import { useEffect } from "react";
import { useAccount, useSession } from "../../../state/session/SessionProvider";

/**
 * Opens the new venue's dashboard when the `request` that this phone was waiting for is approved.
 * The awaited id is kept on the stored view, so an approval that arrives between two starts counts
 * too, and an earlier approval does not stop a manager from adding another venue.
 */
export function usePartnerRequestView(request) {
  const { venueIds } = useAccount().access;
  const { preferredView, selectView } = useSession(({ preferredView, selectView }) => ({
    preferredView,
    selectView
  }));
  const isAwaited = Boolean(request) && preferredView?.awaitedRequestId === request.id;
  const hasDashboard = venueIds.includes(request?.venueId);

  useEffect(() => {
    if (preferredView?.kind !== "partnerRequest") return;
    if (isAwaited && hasDashboard) selectView({ kind: "venue", venueId: request.venueId });
    if (!isAwaited && request?.status === "pending")
      selectView({ ...preferredView, awaitedRequestId: request.id });
  }, [hasDashboard, isAwaited, preferredView, request, selectView]);

  return {
    isAwaited,
    hasDashboard,
    openDashboard: () => selectView({ kind: "venue", venueId: request.venueId }),
    leaveView: () => selectView(preferredView?.previousView ?? null)
  };
}
