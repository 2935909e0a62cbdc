import { MINUTE_MS } from "@fyraften/domain";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";
import { useActiveVenueId } from "../useActiveVenue";

const EXPORT_TIMEOUT_MS = 2 * MINUTE_MS;

/** Returns a mutation that exports a date range of the open venue and opens the share sheet. */
export function useCsvExport() {
  const { fileSharing, functions } = useServices();
  const venueId = useActiveVenueId();

  return useMutation({
    async mutationFn(range) {
      const { fileName, csv } = await functions.call(
        "exportRedemptionsCsv",
        { venueId, ...range },
        { timeoutMs: EXPORT_TIMEOUT_MS }
      );
      await fileSharing.shareFile({ fileName, mimeType: "text/csv", content: csv });
    }
  });
}
