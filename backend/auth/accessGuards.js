import { DomainError } from "@fyraften/domain";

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
