import { applyTimeout } from "../utils/applyTimeout";
import { RequestError } from "../utils/RequestError";

export function createImageService({ authService, baseUrl, connectivity }) {
  async function fetchDataUri(imageUrl) {
    const { idToken } = await authService.getCredentials();
    const response = await fetch(`${baseUrl}${imageUrl}`, {
      headers: { Authorization: `Bearer ${idToken}` }
    });
    // A captive portal answers every request with its own page.
    if (!response.ok || response.headers.get("Content-Type") !== "image/jpeg") {
      throw new RequestError("unavailable", `getImage returned no JPEG, status ${response.status}`);
    }

    const bytes = new Uint8Array(await response.arrayBuffer());
    const binaryText = Array.from(bytes, (byte) => String.fromCharCode(byte)).join("");
    return `data:image/jpeg;base64,${btoa(binaryText)}`;
  }

  return {
    async downloadAsDataUri(imageUrl) {
      if (!connectivity.isOnline()) throw new RequestError("offline", "the device is offline");
      return applyTimeout(fetchDataUri(imageUrl));
    }
  };
}
