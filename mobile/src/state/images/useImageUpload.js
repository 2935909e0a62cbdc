import { MINUTE_MS } from "@fyraften/domain";
import { useState } from "react";
import { RequestError } from "../../utils/RequestError";
import { useServices } from "../ServicesContext";

// Long enough for 2 MB on a weak connection.
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

/**
 * Returns `uploadPhoto({ photo, purpose, venueId?, redactions? })`, which resolves to the imageUrl.
 * It remembers each finished upload, so a form's retry sends only what is missing.
 */
export function useImageUpload() {
  const { functions, photos } = useServices();
  const [imageUrlsByKey] = useState(() => new Map());

  return async function uploadPhoto({ photo, purpose, venueId, redactions }) {
    if (photo.imageUrl) return photo.imageUrl;

    const key = JSON.stringify([photo.uri, purpose, venueId, redactions]);
    if (imageUrlsByKey.has(key)) return imageUrlsByKey.get(key);

    const base64 = await photos.readBase64(photo.uri);
    if (!base64) {
      throw new RequestError("photo_missing", `the ${purpose} file does not exist`, {
        isRefusal: true
      });
    }
    const { imageUrl } = await functions.call(
      "uploadImage",
      { purpose, base64, venueId, redactions },
      { timeoutMs: UPLOAD_TIMEOUT_MS }
    );
    imageUrlsByKey.set(key, imageUrl);
    return imageUrl;
  };
}
