export function createChallengeRepository(store) {
  const getCollection = () => store.collection("signInChallenges");

  return {
    getChallenge: (challengeId) => store.get(`signInChallenges/${challengeId}`),

    listByEmail: (email) => store.list(getCollection().where("email", "==", email)),

    listByUser: (userId) => store.list(getCollection().where("userId", "==", userId)),

    listExpired: (now, limit) =>
      store.list(getCollection().where("expiresAt", "<=", now).limit(limit)),

    /** `purpose` is sign_in or email_change. `userId` is null when a new person signs in. */
    createChallenge: ({ challengeId, purpose, email, userId, codeHash, expiresAt }) =>
      store.create(`signInChallenges/${challengeId}`, {
        purpose,
        email,
        userId,
        codeHash,
        failureCount: 0,
        expiresAt
      }),

    addFailure: ({ id, failureCount }) =>
      store.update(`signInChallenges/${id}`, { failureCount: failureCount + 1 }),

    deleteChallenge: (challengeId) => store.delete(`signInChallenges/${challengeId}`)
  };
}
