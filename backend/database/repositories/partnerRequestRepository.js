export function createPartnerRequestRepository(store) {
  const queryByUser = (userId) => store.collection("partnerRequests").where("userId", "==", userId);

  return {
    getRequest: (requestId) => store.get(`partnerRequests/${requestId}`),

    listRequestsOfUser: (userId) => store.list(queryByUser(userId)),

    async hasPendingRequest(userId) {
      const query = queryByUser(userId).where("status", "==", "pending").limit(1);
      return (await store.list(query)).length > 0;
    },

    createRequest: (requestId, { caller, input, now }) =>
      store.create(`partnerRequests/${requestId}`, {
        ...input,
        userId: caller.userId,
        email: caller.email,
        status: "pending",
        reviewerNote: null,
        venueId: null,
        submittedAt: now,
        decidedAt: null
      }),

    updateRequest: (requestId, fields) => store.update(`partnerRequests/${requestId}`, fields),

    deleteRequest: (requestId) => store.delete(`partnerRequests/${requestId}`)
  };
}
