export function createCounterRepository(store) {
  return {
    getNextValue: async (name) => ((await store.get(`counters/${name}`))?.value ?? 0) + 1,
    setValue: (name, value) => store.set(`counters/${name}`, { value })
  };
}
