export function createAuditRepository(store) {
  const queryEntries = (field, userId) =>
    store.collection("auditEntries").where(field, "==", userId);

  return {
    listEntriesAbout: (userId) => store.list(queryEntries("targetUserId", userId)),

    listEntriesBy: (userId, limit) =>
      store.list(queryEntries("reviewerUserId", userId).limit(limit)),

    updateEntry: (entryId, fields) => store.update(`auditEntries/${entryId}`, fields),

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
