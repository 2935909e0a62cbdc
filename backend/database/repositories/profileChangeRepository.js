export function createProfileChangeRepository(store) {
  return {
    getChange: (userId) => store.get(`profileChanges/${userId}`),

    /**
     * Replaces the member's earlier change. `fullName` or `photoUrl` is null when it stays as it is.
     * The new `changeId` ties a decision to what the reviewer saw.
     */
    setChange: ({ member, fullName, photoUrl, now }) =>
      store.set(`profileChanges/${member.userId}`, {
        changeId: store.createId(),
        userId: member.userId,
        memberNumber: member.memberNumber,
        currentFullName: member.fullName,
        currentPhotoUrl: member.photoUrl,
        fullName,
        photoUrl,
        status: "pending",
        reviewerNote: null,
        submittedAt: now
      }),

    markRejected: (userId, reviewerNote) =>
      store.update(`profileChanges/${userId}`, {
        status: "rejected",
        reviewerNote,
        photoUrl: null
      }),

    deleteChange: (userId) => store.delete(`profileChanges/${userId}`)
  };
}
