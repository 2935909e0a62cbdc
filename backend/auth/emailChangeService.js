import { createInvalidInputError, DomainError } from "@fyraften/domain";
import { createAccountEmailRepository } from "../database/repositories/accountEmailRepository.js";
import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";
import { createStaffRepository } from "../database/repositories/staffRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { buildEmailChangedMessage, buildEmailChangeMessage } from "./authMessages.js";
import { consumeChallenge, sendChallenge } from "./challengeService.js";
import { consumeDailyLimit } from "./rateLimitService.js";

const MAX_DAILY_REQUEST_COUNT = 10;

/** Whether another account has the address is revealed only to whoever can read its mail. */
export async function requestEmailChange(context) {
  const { database, caller, input, now } = context;
  if (input.email === caller.email) {
    throw createInvalidInputError("email", "You already sign in with this address.");
  }
  await consumeDailyLimit({
    database,
    action: "emailChange",
    userId: caller.userId,
    limit: MAX_DAILY_REQUEST_COUNT,
    reason: "code_request_limit_reached",
    now
  });
  return sendChallenge(context, {
    purpose: "email_change",
    email: input.email,
    buildMessage: buildEmailChangeMessage
  });
}

/** Moves the caller's account to the challenge's address, and tells the previous address. */
export async function confirmEmailChange(context) {
  const { database, getContactEmail, caller, now } = context;
  const email = await consumeChallenge(context, "email_change");

  await database.runTransaction(async (transaction) => {
    const users = createUserRepository(transaction);
    const accountEmails = createAccountEmailRepository(transaction);
    const user = await users.getUser(caller.userId);
    if (!user) throw new DomainError("permission_denied", "the caller has no user document");
    if (await accountEmails.findUserId(email)) {
      throw new DomainError("email_in_use", "an account already has the new address");
    }

    await accountEmails.releaseEmail(user.email);
    await accountEmails.reserveEmail(email, user.id);
    await users.updateEmail(user.id, email);
    for (const venueId of user.venueIds) {
      await createStaffRepository(transaction).updateStaffEmail(venueId, user.id, email);
    }
    await createMailQueueRepository(transaction).enqueueMail({
      recipient: user,
      message: buildEmailChangedMessage({ email, contactEmail: getContactEmail() }),
      now
    });
  });
  return { email };
}
