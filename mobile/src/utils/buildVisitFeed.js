/** Returns `{ id, friend, venue, date }` for each visit to one of `venues`, newest first. */
export function buildVisitFeed(friends, venues) {
  const venuesById = new Map(venues.map((venue) => [venue.id, venue]));
  return friends
    .flatMap((friend) =>
      friend.visits.map(({ venueId, date }, recencyIndex) => ({
        id: `${friend.userId}/${venueId}/${date}`,
        friend,
        venue: venuesById.get(venueId),
        date,
        recencyIndex
      }))
    )
    .filter(({ venue }) => venue)
    .sort(compareVisits);
}

// A visit has no time of day, so a date's visits are ordered by each friend's own sequence.
function compareVisits(a, b) {
  if (a.date === b.date) return a.recencyIndex - b.recencyIndex;
  return a.date < b.date ? 1 : -1;
}
