export function createMailQueueRepository(store) {
  return {
    /** `recipient` is a user record; `message` is `{ subject, heading, paragraphs, quote? }`. */
    enqueueMail: ({ recipient, message, now }) =>
      store.create(`mailQueue/${store.createId()}`, {
        userId: recipient.id,
        to: recipient.email,
        message,
        createdAt: now
      })
  };
}
