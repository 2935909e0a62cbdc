import { getVenueDetails } from "@fyraften/domain";
import { findOrCreateAccount, syncClaims } from "../auth/accountService.js";
import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";
import { createVenueRepository } from "../database/repositories/venueRepository.js";
import { prepareCatalogWrite } from "./catalogService.js";
import { prepareStaffAddition } from "./staffService.js";
import { auditVenueAction } from "./venueAudit.js";
import { buildManagerInvitationMessage } from "./venueMessages.js";

const NEW_VENUE_FIELDS = {
  photoUrl: null,
  closedDates: [],
  active: true,
  deactivationNote: null,
  hasPin: false,
  isPinResetSuggested: false
};

export async function createVenue({ database, auth, caller, input, now }) {
  const venueId = input.clientId ?? database.createId();
  const userId = await findOrCreateAccount({ database, email: input.managerEmail, now });

  await database.runTransaction(async (transaction) => {
    if (await createVenueRepository(transaction).getVenue(venueId)) return;
    const { venue, manager } = await addVenue(transaction, {
      venueId,
      fields: getVenueDetails(input),
      managerUserId: userId,
      managerField: "managerEmail",
      now
    });
    await enqueueManagerInvitation(transaction, { venue, manager, now });
    await auditVenueAction(transaction, { action: "venue_created", caller, venue, now });
  });
  await syncClaims({ database, auth, userId });
  return { venueId };
}

/**
 * Reads, then writes a venue, its catalog document and its first staff member. Call syncClaims
 * for `managerUserId` after the transaction commits.
 */
export async function addVenue(transaction, { venueId, fields, managerUserId, managerField, now }) {
  const { user: manager, writeStaff } = await prepareStaffAddition(transaction, {
    userId: managerUserId,
    field: managerField
  });
  const writeCatalogVenue = await prepareCatalogWrite(transaction, venueId);
  const venue = { ...NEW_VENUE_FIELDS, ...fields, createdAt: now, updatedAt: now };

  await createVenueRepository(transaction).createVenue(venueId, venue);
  await writeCatalogVenue({ venue, publishedOffers: [] });
  await writeStaff({ venueId, now });
  return { venue: { ...venue, id: venueId }, manager };
}

export function enqueueManagerInvitation(transaction, { venue, manager, now }) {
  return createMailQueueRepository(transaction).enqueueMail({
    recipient: manager,
    message: buildManagerInvitationMessage(venue),
    now
  });
}
