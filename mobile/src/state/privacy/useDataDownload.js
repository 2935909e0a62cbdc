import { MINUTE_MS } from "@fyraften/domain";
import { useMutation } from "@tanstack/react-query";
import { useServices } from "../ServicesContext";

/** A mutation that fetches everything stored about the account and opens the share sheet. */
export function useDataDownload() {
  const { fileSharing, functions } = useServices();

  return useMutation({
    async mutationFn() {
      const { fileName, json } = await functions.call(
        "exportPersonalData",
        {},
        { timeoutMs: MINUTE_MS }
      );
      await fileSharing.shareFile({ fileName, mimeType: "application/json", content: json });
    }
  });
}
