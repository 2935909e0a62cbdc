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
        memberSince: getCopenhagenDate(now),
        totalSavingDkk: 0,
        redemptionCount: 0
      }),

    updateMember: (userId, fields) =>
      store.update(`members/${userId}`, {
        ...fields,
        ...(fields.fullName && getNameFields(fields.fullName))
      }),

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
