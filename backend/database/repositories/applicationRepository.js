import { getSearchTokens, normalizeSearchText } from "@fyraften/domain";

/** Each attempt is a document. Only a person's latest attempt refers to images. */
export function createApplicationRepository(store) {
  const queryAttempts = (userId) =>
    store.collection("applications").where("userId", "==", userId).orderBy("attemptNumber", "desc");

  return {
    getApplication: (applicationId) => store.get(`applications/${applicationId}`),

    getApplications: (ids) => store.getAll(ids.map((id) => `applications/${id}`)),

    getAttempt: (userId, attemptNumber) =>
      store.get(`applications/${getAttemptId(userId, attemptNumber)}`),

    listAttempts: (userId) => store.list(queryAttempts(userId)),

    findLatestAttempt: async (userId) =>
      (await store.list(queryAttempts(userId).limit(1)))[0] ?? null,

    listWithExpiredProof: (now, limit) =>
      store.list(store.collection("applications").where("proofExpiresAt", "<=", now).limit(limit)),

    async createApplication({ now, ...fields }) {
      const applicationId = getAttemptId(fields.userId, fields.attemptNumber);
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

// Two concurrent submissions address the same document, so only one of them can create it.
function getAttemptId(userId, attemptNumber) {
  return `${userId}_${attemptNumber}`;
}
