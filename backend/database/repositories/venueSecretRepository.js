export function createVenueSecretRepository(store) {
  return {
    /** Returns `{ pinHash, previousPins: [{ pinHash, replacedAt }] }`, or null before the first PIN. */
    getSecret: (venueId) => store.get(`venueSecrets/${venueId}`),

    setSecret: (venueId, { pinHash, previousPins }) =>
      store.set(`venueSecrets/${venueId}`, { pinHash, previousPins })
  };
}
