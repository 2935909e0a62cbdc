export function createVenueEventRepository(store) {
  return {
    listUpcomingEvents: (venueId, now) =>
      store.list(
        store.collection("events").where("venueId", "==", venueId).where("endsAt", ">", now)
      ),

    updateVenueName: (eventId, venueName) => store.update(`events/${eventId}`, { venueName })
  };
}
