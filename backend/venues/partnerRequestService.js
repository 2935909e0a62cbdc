import { DomainError, MAX_DAILY_PARTNER_REQUEST_COUNT, getVenueDetails } from "@fyraften/domain";
import { getExistingUser, syncClaims } from "../auth/accountService.js";
import { consumeDailyLimit } from "../auth/rateLimitService.js";
import { recordDecision } from "../club/recordDecision.js";
import { requireOtherUser } from "../club/requireOtherUser.js";
import { createMailQueueRepository } from "../database/repositories/mailQueueRepository.js";
import { createPartnerRequestRepository } from "../database/repositories/partnerRequestRepository.js";
import { createUserRepository } from "../database/repositories/userRepository.js";
import { enqueueMailToAll } from "../notifications/enqueueMailToAll.js";
import { requireBelowVenueLimit } from "./staffService.js";
import { auditVenueAction } from "./venueAudit.js";
import { addVenue, enqueueManagerInvitation } from "./venueCreationService.js";
import {
  buildRequestDeclinedMessage,
  buildRequestReceivedMessage,
  buildRequestWaitingMessage
} from "./venueMessages.js";

/** Each submission is a new document, so a reviewer never decides text that she has not seen. */
export async function submitPartnerRequest({ database, caller, input, now }) {
  requireBelowVenueLimit(caller);
  await consumeDailyLimit({
    database,
    action: "submitPartnerRequest",
    userId: caller.userId,
    limit: MAX_DAILY_PARTNER_REQUEST_COUNT,
    reason: "partner_request_limit_reached",
    now
  });
  const requestId = database.createId();
  const reviewers = await createUserRepository(database).listReviewers();

  await database.runTransaction(async (transaction) => {
    const requests = createPartnerRequestRepository(transaction);
    const requester = await getExistingUser(transaction, caller.userId);
    if (await requests.hasPendingRequest(caller.userId)) {
      throw new DomainError("partner_request_pending", "the caller has a pending partner request");
    }

    await requests.createRequest(requestId, { caller, input, now });
    await createMailQueueRepository(transaction).enqueueMail({
      recipient: requester,
      message: buildRequestReceivedMessage(input),
      now
    });
    const message = buildRequestWaitingMessage(input);
    await enqueueMailToAll(transaction, { recipients: reviewers, message, now });
  });
  return { requestId };
}

export async function approvePartnerRequest({ database, auth, caller, input, now }) {
  const venueId = database.createId();
  const userId = await database.runTransaction(async (transaction) => {
    const request = await getRequestToDecide(transaction, { caller, input });
    const { venue, manager } = await addVenue(transaction, {
      venueId,
      fields: getVenueDetails(request),
      managerUserId: request.userId,
      now
    });

    await createPartnerRequestRepository(transaction).updateRequest(request.id, {
      status: "approved",
      venueId,
      decidedAt: now
    });
    await enqueueManagerInvitation(transaction, { venue, manager, now });
    await auditVenueAction(transaction, { action: "partner_request_approved", caller, venue, now });
    return request.userId;
  });
  await syncClaims({ database, auth, userId });
  return { venueId };
}

export function declinePartnerRequest({ database, caller, input, now }) {
  const { note } = input;
  return database.runTransaction(async (transaction) => {
    const request = await getRequestToDecide(transaction, { caller, input });
    const requester = await getExistingUser(transaction, request.userId);

    await createPartnerRequestRepository(transaction).updateRequest(request.id, {
      status: "declined",
      reviewerNote: note,
      decidedAt: now
    });
    await recordDecision(transaction, {
      user: requester,
      message: buildRequestDeclinedMessage(request, note),
      action: "partner_request_declined",
      caller,
      targetName: request.name,
      note,
      now
    });
  });
}

async function getRequestToDecide(transaction, { caller, input: { requestId } }) {
  const request = await createPartnerRequestRepository(transaction).getRequest(requestId);
  if (!request) throw new DomainError("not_found", `partner request ${requestId} does not exist`);
  requireOtherUser(caller, request.userId);
  if (request.status !== "pending") {
    throw new DomainError("already_decided", `status is ${request.status}, expected pending`);
  }
  return request;
}
