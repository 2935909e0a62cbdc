// A view is the part of the app that a signed-in person is using:
// { kind: "membership" | "reviewer" | "partnerRequest" } or { kind: "venue", venueId }.

export const MEMBERSHIP_VIEW = { kind: "membership" };
export const PARTNER_REQUEST_VIEW = { kind: "partnerRequest" };

/** Returns the views that `access` allows, the default first. */
export function listViews(access) {
  return [
    ...(access.isReviewer ? [{ kind: "reviewer" }] : []),
    ...access.venueIds.map((venueId) => ({ kind: "venue", venueId })),
    MEMBERSHIP_VIEW,
    PARTNER_REQUEST_VIEW
  ];
}

export function isSameView(view, otherView) {
  return view.kind === otherView?.kind && view.venueId === otherView.venueId;
}

export function getActiveView(access, preferredView) {
  const views = listViews(access);
  return views.find((view) => isSameView(view, preferredView)) ?? views[0];
}
