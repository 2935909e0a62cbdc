import { useMutation } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";

// Saving or cancelling returns only after each guest's mail is queued.
const GUEST_UPDATE_TIMEOUT_MS = 45_000;

/** The mutation's variable is the status to request: going, waiting or null. */
export function useSetAttendance(eventId) {
  const { functions, haptics } = useServices();
  return useMutation({
    mutationFn: (status) =>
      status === "waiting"
        ? functions.call("joinWaitingList", { eventId })
        : functions.call("rsvp", { eventId, isAttending: status === "going" }),
    onSuccess({ status }) {
      if (status) haptics.playSuccess();
      else haptics.playTap();
    },
    onError: () => void haptics.playError()
  });
}

export function useShareCalendarFile(eventId) {
  const { fileSharing, functions } = useServices();
  return useMutation({
    async mutationFn() {
      const file = await functions.call("exportEventCalendar", { eventId });
      await fileSharing.shareFile({ ...file, mimeType: "text/calendar" });
    }
  });
}

export function useVenueEventActions(venueId) {
  const { functions } = useServices();
  const call = (functionName, input) =>
    functions.call(functionName, { ...input, venueId }, { timeoutMs: GUEST_UPDATE_TIMEOUT_MS });
  return {
    saveEvent: (input) => call("saveEvent", input),
    cancelEvent: (input) => call("cancelEvent", input)
  };
}
