import { DomainError } from "@fyraften/domain";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { findOrCreateAccount, syncClaims } from "./accountService.js";
import { buildSignInMessage } from "./authMessages.js";
import { consumeChallenge, sendChallenge } from "./challengeService.js";

/** Answers the same for a known and an unknown address, and creates no account. */
export function requestSignInCode(context) {
  return sendChallenge(context, {
    purpose: "sign_in",
    email: context.input.email,
    buildMessage: buildSignInMessage
  });
}

export async function verifySignInCode(context) {
  const { database, auth, now } = context;
  const email = await consumeChallenge(context, "sign_in");
  const userId = await findOrCreateAccount({ database, email, now });

  // A deletion can start during this call, and a token would recreate the deleted Auth user.
  if (!(await createUserRepository(database).getUser(userId))) {
    throw new DomainError("account_deletion_pending", "the address's account is being deleted");
  }
  await syncClaims({ database, auth, userId });
  // No claims are passed: they would override every later change of role.
  return { customToken: await auth.createCustomToken(userId) };
}
