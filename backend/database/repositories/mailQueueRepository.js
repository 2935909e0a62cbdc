// `availableAt` orders the queue. While `isLeased`, it is when the sender's lease ends.
export function createMailQueueRepository(store) {
  const getCollection = () => store.collection("mailQueue");

  return {
    getMail: (mailId) => store.get(`mailQueue/${mailId}`),

    listAvailable: (now, limit) =>
      store.list(
        getCollection().where("availableAt", "<=", now).orderBy("availableAt").limit(limit)
      ),

    listByUser: (userId) => store.list(getCollection().where("userId", "==", userId)),

    /** `recipient` is a user record; `message` is `{ subject, heading, paragraphs, quote? }`. */
    enqueueMail: ({ recipient, message, now }) =>
      store.create(`mailQueue/${store.createId()}`, {
        userId: recipient.id,
        to: recipient.email,
        message,
        isLeased: false,
        availableAt: now,
        createdAt: now
      }),

    leaseMail: (mailId, leaseEndsAt) =>
      store.update(`mailQueue/${mailId}`, { isLeased: true, availableAt: leaseEndsAt }),

    releaseMail: (mailId, availableAt) =>
      store.update(`mailQueue/${mailId}`, { isLeased: false, availableAt }),

    deleteMail: (mailId) => store.delete(`mailQueue/${mailId}`)
  };
}
