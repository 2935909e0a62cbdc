export const APPLICANT_ACCESS = { role: "applicant", memberStatus: null, venueIds: [] };

/** Returns the highest role that applies. */
export function getRole({ isReviewer, memberStatus, venueIds }) {
  if (isReviewer) return "reviewer";
  if (venueIds.length > 0) return "venue_staff";
  return memberStatus ? "member" : "applicant";
}

/** Returns the fields of a user document that are copied into custom claims. */
export function getClaims({ role, memberStatus, venueIds }) {
  return { role, memberStatus, venueIds };
}

export function hasCurrentClaims(user, claims) {
  const tokenClaims = getClaims({ ...APPLICANT_ACCESS, ...claims });
  return JSON.stringify(tokenClaims) === JSON.stringify(getClaims(user));
}

/** Returns the access that both the live user document and the token's claims grant. */
export function getEffectiveAccess(user, claims) {
  const isActivationPending = user.memberStatus === "active" && claims.memberStatus !== "active";
  const access = {
    isReviewer: user.role === "reviewer" && claims.role === "reviewer",
    memberStatus: isActivationPending ? (claims.memberStatus ?? null) : user.memberStatus,
    venueIds: user.venueIds.filter((venueId) => claims.venueIds?.includes(venueId))
  };
  return { ...access, role: getRole(access) };
}
