import {
  DomainError,
  MAX_DAILY_INVITATION_COUNT,
  MAX_STAFF_COUNT,
  MAX_VENUE_COUNT_PER_ACCOUNT
} from "@fyraften/domain";
import { findOrCreateAccount, getExistingUser, syncClaims } from "../auth/accountService.js";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";
import { createStaffRepository } from "../database/repositories/staffRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { createVenueRepository } from "../database/repositories/venueRepository.js";
import { getExistingVenue } from "./catalogService.js";
import { auditUnlessOwnVenue } from "./venueAudit.js";
import { buildStaffInvitationMessage } from "./venueMessages.js";

export async function inviteStaff({ database, auth, caller, input, now }) {
  const { venueId, email } = input;
  // Checked here too, so that a refused invitation creates no account.
  await getVenueForInvitation(database, input);
  if (!caller.isReviewer) await consumeInvitation({ database, caller, now });
  const userId = await findOrCreateAccount({ database, email, now });

  await database.runTransaction(async (transaction) => {
    const venue = await getVenueForInvitation(transaction, input);
    const { user, writeStaff } = await prepareStaffAddition(transaction, {
      userId,
      field: "email"
    });

    await writeStaff({ venueId, now });
    await createMailQueueRepository(transaction).enqueueMail({
      recipient: user,
      message: buildStaffInvitationMessage(venue),
      now
    });
    await auditUnlessOwnVenue(transaction, { action: "staff_invited", caller, venue, now });
  });
  await syncClaims({ database, auth, userId });
  return { staffUserId: userId };
}

export async function removeStaff({ database, auth, caller, input, now }) {
  const { venueId, staffUserId } = input;
  await database.runTransaction(async (transaction) => {
    const staffRepository = createStaffRepository(transaction);
    const users = createUserRepository(transaction);
    const venue = await getExistingVenue(transaction, venueId);
    const staff = await staffRepository.listStaff(venueId);
    if (!staff.some(({ userId }) => userId === staffUserId)) {
      throw new DomainError("not_found", `${staffUserId} is not staff of venue ${venueId}`);
    }
    if (staff.length === 1) {
      throw new DomainError("last_staff_member", `venue ${venueId} has one staff member`);
    }
    const user = await users.getUser(staffUserId);

    await staffRepository.deleteStaff(venueId, staffUserId);
    // The user document is missing while that account's deletion job is running.
    if (user) {
      await users.updateAccess(user, { venueIds: user.venueIds.filter((id) => id !== venueId) });
    }
    await createVenueRepository(transaction).updateVenue(venueId, {
      isPinResetSuggested: venue.hasPin
    });
    await auditUnlessOwnVenue(transaction, { action: "staff_removed", caller, venue, now });
  });
  await syncClaims({ database, auth, userId: staffUserId });
}

/**
 * Reads the account of `userId`, and returns it with a `writeStaff({ venueId, now })`. A refusal
 * names `field`. Call syncClaims after the transaction commits.
 */
export async function prepareStaffAddition(transaction, { userId, field }) {
  const users = createUserRepository(transaction);
  const user = await getExistingUser(transaction, userId);
  requireBelowVenueLimit(user, field && { field });

  async function writeStaff({ venueId, now }) {
    await createStaffRepository(transaction).addStaff({ venueId, user, now });
    await users.updateAccess(user, { venueIds: [...user.venueIds, venueId] });
  }
  return { user, writeStaff };
}

export function requireBelowVenueLimit({ venueIds }, details) {
  if (venueIds.length < MAX_VENUE_COUNT_PER_ACCOUNT) return;
  throw new DomainError(
    "venue_limit_reached",
    `venueIds has reached ${MAX_VENUE_COUNT_PER_ACCOUNT} entries`,
    details
  );
}

async function getVenueForInvitation(store, { venueId, email }) {
  const venue = await getExistingVenue(store, venueId);
  const staff = await createStaffRepository(store).listStaff(venueId);
  if (staff.some((staffMember) => staffMember.email === email)) {
    throw new DomainError("already_staff", `email is staff of ${venueId}`, { field: "email" });
  }
  if (staff.length >= MAX_STAFF_COUNT) {
    throw new DomainError("staff_limit_reached", `venue has ${MAX_STAFF_COUNT} staff members`);
  }
  return venue;
}

function consumeInvitation({ database, caller, now }) {
  return consumeDailyLimit({
    database,
    action: "inviteStaff",
    userId: caller.userId,
    limit: MAX_DAILY_INVITATION_COUNT,
    reason: "invitation_limit_reached",
    now
  });
}
