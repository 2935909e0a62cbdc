export function createStaffRepository(store) {
  return {
    listStaff: (venueId) => store.list(store.collection(`venues/${venueId}/staff`)),

    /** Returns the `{ venueId, userId, email, addedAt }` of each venue that `userId` works for. */
    listStaffRoles: (userId) =>
      store.list(store.collectionGroup("staff").where("userId", "==", userId)),

    addStaff: ({ venueId, user, now }) =>
      store.create(`venues/${venueId}/staff/${user.id}`, {
        venueId,
        userId: user.id,
        email: user.email,
        addedAt: now
      }),

    updateStaffEmail: (venueId, userId, email) =>
      store.update(`venues/${venueId}/staff/${userId}`, { email }),

    deleteStaff: (venueId, userId) => store.delete(`venues/${venueId}/staff/${userId}`)
  };
}
