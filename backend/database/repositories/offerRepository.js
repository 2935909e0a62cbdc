export function createOfferRepository(store) {
  return {
    getOffer: (venueId, offerId) => store.get(`venues/${venueId}/offers/${offerId}`),

    /** Creates or replaces the document of `offer`, which holds its `id` and `venueId`. */
    setOffer: ({ id, ...fields }) => store.set(`venues/${fields.venueId}/offers/${id}`, fields)
  };
}
