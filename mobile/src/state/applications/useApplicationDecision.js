import { useMutation } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";

/** A mutation of `{ application, note? }`. It rejects with a `note`, and approves without one. */
export function useApplicationDecision(options) {
  const { functions } = useServices();
  return useMutation({
    mutationFn: ({ application: { id: applicationId }, note }) =>
      note
        ? functions.call("rejectApplication", { applicationId, note })
        : functions.call("approveApplication", { applicationId }),
    ...options
  });
}
