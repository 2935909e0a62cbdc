import { createAuditRepository } from "../database/repositories/auditRepository.js";

/** Adds an audit entry for an action that `caller` took as a reviewer, not as the venue's staff. */
export async function auditUnlessOwnVenue(transaction, { caller, venue, ...entry }) {
  if (caller.venueIds.includes(venue.id)) return;
  await auditVenueAction(transaction, { caller, venue, ...entry });
}

export function auditVenueAction(transaction, { venue, ...entry }) {
  return createAuditRepository(transaction).addEntry({
    ...entry,
    targetName: venue.name,
    venueId: venue.id
  });
}
