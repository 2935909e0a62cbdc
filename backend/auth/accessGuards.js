import { DomainError, isQueuedRedemption } from "@fyraften/domain";

// Each callable names one of these guards as its `authorize`. A guard gets `{ caller, input }`.

/** Admits every signed-in account; createCallable has already refused the rest. */
export function allowSignedIn() {}

export function requireActiveMember({ caller }) {
  if (caller.memberStatus === "active") return;
  const reason = caller.memberStatus === "suspended" ? "member_suspended" : "permission_denied";
  throw new DomainError(reason, `memberStatus is ${caller.memberStatus}, expected active`);
}

export function requireReviewer({ caller }) {
  if (caller.isReviewer) return;
  throw new DomainError("permission_denied", `role is ${caller.role}, expected reviewer`);
}

export function requireVenueStaff({ caller, input }) {
  if (caller.venueIds.includes(input.venueId)) return;
  throw new DomainError("permission_denied", `venueIds does not include ${input.venueId}`);
}

export function requireVenueStaffOrReviewer({ caller, input }) {
  if (!caller.isReviewer) requireVenueStaff({ caller, input });
}

/** Admits an active member, and a suspended member who sends a queued entry. */
export function requireRedeemingMember({ caller, input }) {
  if (input.memberUserId && input.memberUserId !== caller.userId) {
    throw new DomainError("account_mismatch", "memberUserId is not the caller's user id");
  }
  if (caller.memberStatus === "suspended" && isQueuedRedemption(input)) return;
  requireActiveMember({ caller });
}

/** Any account may upload its own photo or proof; a venue's photo needs access to that venue. */
export function requireUploadAccess({ caller, input }) {
  if (input.purpose === "venue_photo") requireVenueStaffOrReviewer({ caller, input });
}
