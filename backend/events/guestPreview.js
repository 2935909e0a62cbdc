// The list shows 3 photos. The other entries replace guests whom the viewer has blocked.
export const GUEST_PREVIEW_SIZE = 5;

/** Returns an event's `guestPreview` for `guests`, each with id, fullName and photoUrl. */
export function buildGuestPreview(guests) {
  return guests
    .slice(0, GUEST_PREVIEW_SIZE)
    .map(({ id, fullName, photoUrl }) => ({ id, fullName, photoUrl }));
}
