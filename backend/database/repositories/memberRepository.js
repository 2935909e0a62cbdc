import { getCopenhagenDate, getMemberSearchTokens, normalizeSearchText } from "@fyraften/domain";

export function createMemberRepository(store) {
  return {
    getMember: (userId) => store.get(`members/${userId}`),

    getMembers: (userIds) => store.getAll(userIds.map((userId) => `members/${userId}`)),

    async findByMemberNumber(memberNumber) {
      const query = store.collection("members").where("memberNumber", "==", memberNumber).limit(1);
      return (await store.list(query))[0] ?? null;
    },

    createMember: ({ userId, memberNumber, fullName, photoUrl, jobRole, workplace, now }) =>
      store.create(`members/${userId}`, {
        userId,
        memberNumber,
        ...getNameFields(fullName),
        photoUrl,
        jobRole,
        workplace,
        status: "active",
        suspendedAt: null,
        suspensionNote: null,
        shareVisits: true,
        hasOutdatedCopies: false,
        memberSince: getCopenhagenDate(now),
        totalSavingDkk: 0,
        redemptionCount: 0
      }),

    listActiveByToken: (token, limit) =>
      store.list(
        store
          .collection("members")
          .where("status", "==", "active")
          .where("searchTokens", "array-contains", token)
          .orderBy("normalizedName")
          .select("fullName", "jobRole", "memberNumber", "photoUrl", "status")
          .limit(limit)
      ),

    listWithOutdatedCopies: () =>
      store.list(store.collection("members").where("hasOutdatedCopies", "==", true)),

    /** Call syncMemberCopies after the write. The sweep does so if that call never completes. */
    updateMember: (userId, fields) =>
      store.update(`members/${userId}`, {
        ...fields,
        hasOutdatedCopies: true,
        ...(fields.fullName && getNameFields(fields.fullName))
      }),

    markCopiesCurrent: (userId) => store.update(`members/${userId}`, { hasOutdatedCopies: false }),

    deleteMember: (userId) => store.delete(`members/${userId}`)
  };
}

function getNameFields(fullName) {
  return {
    fullName,
    normalizedName: normalizeSearchText(fullName),
    searchTokens: getMemberSearchTokens(fullName)
  };
}
