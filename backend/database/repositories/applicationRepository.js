import { getSearchTokens, normalizeSearchText } from "@fyraften/domain";

/** Each attempt is a document. Only a person's latest attempt refers to images. */
export function createApplicationRepository(store) {
  const queryAttempts = (userId) =>
    store.collection("applications").where("userId", "==", userId).orderBy("attemptNumber", "desc");

  return {
    getApplication: (applicationId) => store.get(`applications/${applicationId}`),

    listAttempts: (userId) => store.list(queryAttempts(userId)),

    findLatestAttempt: async (userId) =>
      (await store.list(queryAttempts(userId).limit(1)))[0] ?? null,

    listWithExpiredProof: (now, limit) =>
      store.list(store.collection("applications").where("proofExpiresAt", "<=", now).limit(limit)),

    async createApplication({ now, ...fields }) {
      const applicationId = store.createId();
      await store.create(`applications/${applicationId}`, {
        ...fields,
        normalizedName: normalizeSearchText(fields.fullName),
        searchTokens: getSearchTokens(`${fields.fullName} ${fields.workplace}`),
        status: "pending",
        reviewerNote: null,
        submittedAt: now,
        decidedAt: null,
        proofExpiresAt: null
      });
      return applicationId;
    },

    updateApplication: (applicationId, fields) =>
      store.update(`applications/${applicationId}`, fields),

    deleteApplication: (applicationId) => store.delete(`applications/${applicationId}`)
  };
}
