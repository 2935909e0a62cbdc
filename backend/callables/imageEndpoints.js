import { DomainError, getImageUrl } from "@fyraften/domain";
import { HttpsError, onRequest } from "firebase-functions/https";
import { readImage } from "../images/imageAccessService.js";
import { getCaller } from "./getCaller.js";

// An id never gets new content. A private image varies by token, so no cache outlives a sign-out.
const CACHE_HEADERS = {
  venue_photo: { "Cache-Control": "public, max-age=31536000, immutable" },
  member_photo: { "Cache-Control": "private, max-age=3600", Vary: "Origin, Authorization" },
  proof: { "Cache-Control": "no-store" }
};
const REFUSAL_STATUS_CODES = { not_found: 404, permission_denied: 403 };

/** Returns getImage: GET /getImage/<id>[?size=thumbnail], with the ID token as a bearer header. */
export function createImageEndpoints(dependencies) {
  const { errorReporter, functionOptions } = dependencies;

  // Any origin is safe: access depends on a header that a browser never adds by itself.
  const getImage = onRequest({ ...functionOptions, cors: true }, async (request, response) => {
    try {
      await sendImage(dependencies, request, response);
    } catch (error) {
      const statusCode = getStatusCode(error);
      if (statusCode === 500) await errorReporter.reportError(error, { functionName: "getImage" });
      response.set("Cache-Control", "no-store").sendStatus(statusCode);
    }
  });
  return { getImage };
}

async function sendImage({ database, auth, fileStore }, request, response) {
  if (!["GET", "HEAD"].includes(request.method)) {
    response.set("Allow", "GET, HEAD").sendStatus(405);
    return;
  }

  const { purpose, buffer } = await readImage({
    database,
    fileStore,
    imageUrl: getImageUrl(request.path.split("/").at(-1)),
    size: request.query.size === "thumbnail" ? "thumbnail" : "full",
    loadCaller: async () => getCaller(database, await verifyBearerToken(auth, request))
  });
  response.set(CACHE_HEADERS[purpose]).type("jpeg").send(buffer);
}

/** Returns `{ uid, token }` like a callable's `request.auth`, or null without a valid token. */
async function verifyBearerToken(auth, request) {
  const idToken = /^Bearer (.+)$/i.exec(request.get("Authorization"))?.[1];
  const token = idToken && (await auth.verifyIdToken(idToken).catch(() => null));
  return token ? { uid: token.uid, token } : null;
}

function getStatusCode(error) {
  if (error instanceof DomainError) return REFUSAL_STATUS_CODES[error.reason];
  return error instanceof HttpsError ? error.httpErrorCode.status : 500;
}
