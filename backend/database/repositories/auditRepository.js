export function createAuditRepository(store) {
  return {
    /** `targetName` is the member, venue, offer or event that `action` applied to. */
    addEntry: ({
      action,
      caller,
      targetName,
      targetUserId = null,
      venueId = null,
      note = null,
      now
    }) =>
      store.create(`auditEntries/${store.createId()}`, {
        action,
        reviewerUserId: caller.userId,
        reviewerEmail: caller.email,
        targetName,
        targetUserId,
        venueId,
        note,
        createdAt: now
      })
  };
}
