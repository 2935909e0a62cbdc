import { getCopenhagenDate, getMemberSearchTokens, normalizeSearchText } from "@fyraften/domain";
import { FieldPath } from "firebase-admin/firestore";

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

    /** Returns a page in order of name. `previousMember` is the last of the page before, if any. */
    listActiveByToken(token, { limit, previousMember }) {
      const query = store
        .collection("members")
        .where("status", "==", "active")
        .where("searchTokens", "array-contains", token)
        .orderBy("normalizedName")
        .orderBy(FieldPath.documentId())
        .select("fullName", "normalizedName", "jobRole", "memberNumber", "photoUrl")
        .limit(limit);
      return store.list(
        previousMember ? query.startAfter(previousMember.normalizedName, previousMember.id) : query
      );
    },

    listWithOutdatedCopies: () =>
      store.list(store.collection("members").where("hasOutdatedCopies", "==", true)),

    /** Update the copies after the write. The sweep does so if that update never completes. */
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
