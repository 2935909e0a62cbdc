export function createRateLimitRepository(store) {
  const getCollection = () => store.collection("rateLimits");

  return {
    /** Returns the counter of `key`, or a new one of `windowMs` when its window has ended. */
    async getCounter({ key, windowMs, now, userId = null }) {
      const counter = await store.get(`rateLimits/${key}`);
      if (counter && counter.expiresAt > now) return counter;
      return { id: key, userId, count: 0, expiresAt: new Date(now.getTime() + windowMs) };
    },

    listByUser: (userId) => store.list(getCollection().where("userId", "==", userId)),

    listExpired: (now, limit) =>
      store.list(getCollection().where("expiresAt", "<=", now).limit(limit)),

    incrementCounter: ({ id, userId, count, expiresAt }) =>
      store.set(`rateLimits/${id}`, { userId, count: count + 1, expiresAt }),

    decrementCounter: ({ id, userId, count, expiresAt }) =>
      store.set(`rateLimits/${id}`, { userId, count: Math.max(count - 1, 0), expiresAt }),

    deleteCounter: (key) => store.delete(`rateLimits/${key}`)
  };
}
