import { DomainError, getEffectiveAccess } from "@fyraften/domain";
import { HttpsError } from "firebase-functions/https";
import { createUserRepository } from "../database/repositories/userRepository.js";

/** Returns `{ userId, email, role, isReviewer, memberStatus, venueIds }` for a verified token. */
export async function getCaller(database, requestAuth) {
  // No reason is attached: a failed token refresh arrives like this, and the phone retries it.
  if (!requestAuth) throw new HttpsError("unauthenticated", "request.auth is missing");

  const user = await createUserRepository(database).getUser(requestAuth.uid);
  if (!user) throw new DomainError("permission_denied", "the caller has no user document");
  return { userId: user.id, email: user.email, ...getEffectiveAccess(user, requestAuth.token) };
}
