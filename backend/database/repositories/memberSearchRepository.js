export function createMemberSearchRepository(store) {
  return {
    listActiveByToken: (token, limit) =>
      store.list(
        store
          .collection("members")
          .where("status", "==", "active")
          .where("searchTokens", "array-contains", token)
          .orderBy("normalizedName")
          .select("fullName", "jobRole", "memberNumber", "photoUrl", "status")
          .limit(limit)
      )
  };
}
