// An image's status is "unused" after its upload, "attached" while a document refers to it, and
// "discarded" from the decision to delete it until its files are gone.
export function createImageRepository(store) {
  const getCollection = () => store.collection("images");

  return {
    getImage: (imageId) => store.get(`images/${imageId}`),

    listByOwner: (userId) => store.list(getCollection().where("ownerUserId", "==", userId)),

    listUnusedBefore: (instant, limit) =>
      store.list(getCollection().where("unusedSinceAt", "<=", instant).limit(limit)),

    listDiscarded: (limit) =>
      store.list(getCollection().where("status", "==", "discarded").limit(limit)),

    createImage: ({ imageId, ownerUserId, purpose, venueId, now }) =>
      store.create(`images/${imageId}`, {
        ownerUserId,
        purpose,
        venueId,
        status: "unused",
        unusedSinceAt: now,
        createdAt: now
      }),

    markAttached: (imageId) =>
      store.update(`images/${imageId}`, { status: "attached", unusedSinceAt: null }),

    markDiscarded: (imageId) =>
      store.merge(`images/${imageId}`, { status: "discarded", unusedSinceAt: null }),

    removeOwner: (imageId) => store.update(`images/${imageId}`, { ownerUserId: null }),

    deleteImage: (imageId) => store.delete(`images/${imageId}`)
  };
}
