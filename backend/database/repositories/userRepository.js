import { APPLICANT_ACCESS, getRole } from "@fyraften/domain";
import { FieldValue } from "firebase-admin/firestore";

export function createUserRepository(store) {
  return {
    getUser: (userId) => store.get(`users/${userId}`),

    getUsers: (userIds) => store.getAll(userIds.map((userId) => `users/${userId}`)),

    listReviewers: () => store.list(store.collection("users").where("role", "==", "reviewer")),

    createUser: ({ userId, email, now }) =>
      store.create(`users/${userId}`, {
        ...APPLICANT_ACCESS,
        email,
        claimsVersion: 0,
        createdAt: now
      }),

    updateEmail: (userId, email) => store.update(`users/${userId}`, { email }),

    /**
     * `changes` holds any of isReviewer, memberStatus and venueIds. Call syncClaims after the
     * transaction commits.
     */
    updateAccess(user, changes) {
      const access = { ...user, isReviewer: user.role === "reviewer", ...changes };
      return store.update(`users/${user.id}`, {
        role: getRole(access),
        memberStatus: access.memberStatus,
        venueIds: access.venueIds
      });
    },

    incrementClaimsVersion: (userId) =>
      store.update(`users/${userId}`, { claimsVersion: FieldValue.increment(1) }),

    deleteUser: (userId) => store.delete(`users/${userId}`)
  };
}
