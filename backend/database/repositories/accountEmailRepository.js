import { createHash } from "node:crypto";

export function createAccountEmailRepository(store) {
  return {
    findUserId: async (email) => (await store.get(getPath(email)))?.userId ?? null,
    reserveEmail: (email, userId) => store.create(getPath(email), { userId }),
    releaseEmail: (email) => store.delete(getPath(email))
  };
}

// An address can contain "/", which a document id cannot.
function getPath(email) {
  return `accountEmails/${createHash("sha256").update(email).digest("hex")}`;
}
