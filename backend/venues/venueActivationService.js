import { DomainError } from "@fyraften/domain";
import { enqueueMailToAll } from "../notifications/enqueueMailToAll.js";
import { prepareVenueUpdate } from "./catalogService.js";
import { listStaffUsers } from "./listStaffUsers.js";
import { auditVenueAction } from "./venueAudit.js";
import { buildVenueDeactivatedMessage, buildVenueReactivatedMessage } from "./venueMessages.js";

export function deactivateVenue({ database, caller, input, now }) {
  const { venueId, note } = input;
  return database.runTransaction(async (transaction) => {
    const { venue, writeVenue } = await prepareVenueUpdate(transaction, { venueId, now });
    if (!venue.active) return;
    const recipients = await listStaffUsers(transaction, venueId);

    await writeVenue({ active: false, deactivationNote: note });
    const message = buildVenueDeactivatedMessage(venue, note);
    await enqueueMailToAll(transaction, { recipients, message, now });
    await auditVenueAction(transaction, { action: "venue_deactivated", caller, venue, note, now });
  });
}

export function reactivateVenue({ database, caller, input, now }) {
  const { venueId } = input;
  if (caller.venueIds.includes(venueId)) {
    throw new DomainError("self_review_forbidden", `the caller is staff of venue ${venueId}`);
  }
  return database.runTransaction(async (transaction) => {
    const { venue, writeVenue } = await prepareVenueUpdate(transaction, { venueId, now });
    if (venue.active) return;
    const recipients = await listStaffUsers(transaction, venueId);
    if (recipients.length === 0) {
      throw new DomainError("venue_has_no_staff", `venue ${venueId} has no staff`);
    }

    await writeVenue({ active: true, deactivationNote: null });
    const message = buildVenueReactivatedMessage(venue);
    await enqueueMailToAll(transaction, { recipients, message, now });
    await auditVenueAction(transaction, { action: "venue_reactivated", caller, venue, now });
  });
}
