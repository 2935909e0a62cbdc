import { FieldValue } from "firebase-admin/firestore";

export function createDeletionRequestRepository(store) {
  const getPath = (userId) => `deletionRequests/${userId}`;

  return {
    getRequest: (userId) => store.get(getPath(userId)),

    listIncompleteRequests: () =>
      store.list(store.collection("deletionRequests").where("completedAt", "==", null)),

    createRequest: ({ userId, requestedAt, deadlineAt }) =>
      store.create(getPath(userId), {
        userId,
        requestedAt,
        deadlineAt,
        completedAt: null,
        completedSteps: [],
        lastFailedAt: null
      }),

    addCompletedStep: (userId, stepName) =>
      store.update(getPath(userId), { completedSteps: FieldValue.arrayUnion(stepName) }),

    markFailed: (userId, now) => store.update(getPath(userId), { lastFailedAt: now }),

    markCompleted: (userId, now) => store.update(getPath(userId), { completedAt: now })
  };
}
