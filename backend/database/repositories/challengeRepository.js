export function createChallengeRepository(store) {
  const challenges = () => store.collection("signInChallenges");

  return {
    getChallenge: (challengeId) => store.get(`signInChallenges/${challengeId}`),

    listByEmail: (email) => store.list(challenges().where("email", "==", email)),

    listByUser: (userId) => store.list(challenges().where("userId", "==", userId)),

    listExpired: (now, limit) =>
      store.list(challenges().where("expiresAt", "<=", now).limit(limit)),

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
