import { randomUUID } from "node:crypto";
import { DomainError, getClaims, hasCurrentClaims } from "@fyraften/domain";
import { createAccountEmailRepository } from "../database/repositories/accountEmailRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";

/** Returns the user id of `email`. Concurrent calls for a new address create one account. */
export function findOrCreateAccount({ database, email, now }) {
  return database.runTransaction(async (transaction) => {
    const accountEmails = createAccountEmailRepository(transaction);
    const existingUserId = await accountEmails.findUserId(email);
    if (existingUserId) return existingUserId;

    const userId = randomUUID();
    await accountEmails.reserveEmail(email, userId);
    await createUserRepository(transaction).createUser({ userId, email, now });
    return userId;
  });
}

export async function getExistingUser(store, userId) {
  const user = await createUserRepository(store).getUser(userId);
  if (!user) throw new DomainError("not_found", `user ${userId} does not exist`);
  return user;
}

/** Copies the user document's access into custom claims, then tells the app to refresh its token. */
export async function syncClaims({ database, auth, userId }) {
  const users = createUserRepository(database);
  const user = await users.getUser(userId);
  if (!user) return;

  await ensureAuthUser(auth, userId);
  await auth.setCustomUserClaims(userId, getClaims(user));

  const latestUser = await users.getUser(userId);
  if (!latestUser) return;
  if (!hasCurrentClaims(latestUser, user)) return syncClaims({ database, auth, userId });
  await users.incrementClaimsVersion(userId);
}

/** The app calls this when its token's claims differ from the user document. */
export function repairClaims({ database, auth, caller }) {
  return syncClaims({ database, auth, userId: caller.userId });
}

// An invited account has no Auth user before its first sign-in, and claims require one.
async function ensureAuthUser(auth, uid) {
  try {
    await auth.createUser({ uid });
  } catch (error) {
    if (error.code !== "auth/uid-already-exists") throw error;
  }
}
