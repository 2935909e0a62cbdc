export function createPartnerRequestRepository(store) {
  return {
    getRequest: (requestId) => store.get(`partnerRequests/${requestId}`),

    listRequestsOfUser: (userId) =>
      store.list(store.collection("partnerRequests").where("userId", "==", userId)),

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
