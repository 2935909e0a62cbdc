import { getVenueDetails } from "@fyraften/domain";
import { createPartnerRequestRepository } from "../database/repositories/partnerRequestRepository.js";
import { createStaffRepository } from "../database/repositories/staffRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { createVenueRepository } from "../database/repositories/venueRepository.js";
import { enqueueMailToAll } from "../notifications/enqueueMailToAll.js";
import { prepareVenueUpdate } from "./catalogService.js";
import { buildVenueWithoutStaffMessage } from "./venueMessages.js";

const NO_STAFF_NOTE = "The venue's last staff member deleted their account.";

export async function exportVenueData({ database, userId }) {
  const roles = await createStaffRepository(database).listStaffRoles(userId);
  const venues = await createVenueRepository(database).getVenues(roles.map((role) => role.venueId));
  const requests = await createPartnerRequestRepository(database).listRequestsOfUser(userId);

  return {
    staffRoles: roles.map(({ addedAt }, index) => ({
      venueName: venues[index].name,
      addedAt: addedAt.toISOString()
    })),
    partnerRequests: requests.map((request) => ({
      ...getVenueDetails(request),
      contactName: request.contactName,
      email: request.email,
      message: request.message,
      status: request.status,
      reviewerNote: request.reviewerNote,
      submittedAt: request.submittedAt.toISOString(),
      decidedAt: request.decidedAt?.toISOString() ?? null
    }))
  };
}

export async function eraseVenueData({ database, userId, now }) {
  const requests = createPartnerRequestRepository(database);
  for (const { id } of await requests.listRequestsOfUser(userId)) await requests.deleteRequest(id);

  for (const { venueId } of await createStaffRepository(database).listStaffRoles(userId)) {
    await eraseStaffRole({ database, venueId, userId, now });
  }
}

function eraseStaffRole({ database, venueId, userId, now }) {
  return database.runTransaction(async (transaction) => {
    const staffRepository = createStaffRepository(transaction);
    const { venue, writeVenue } = await prepareVenueUpdate(transaction, { venueId, now });
    const staff = await staffRepository.listStaff(venueId);
    const hasOtherStaff = staff.some((staffMember) => staffMember.userId !== userId);
    const isDeactivating = venue.active && !hasOtherStaff;
    const reviewers = isDeactivating ? await createUserRepository(transaction).listReviewers() : [];

    await staffRepository.deleteStaff(venueId, userId);
    await createVenueRepository(transaction).updateVenue(venueId, {
      isPinResetSuggested: venue.hasPin
    });
    if (!isDeactivating) return;

    await writeVenue({ active: false, deactivationNote: NO_STAFF_NOTE });
    const message = buildVenueWithoutStaffMessage(venue);
    await enqueueMailToAll(transaction, { recipients: reviewers, message, now });
  });
}
