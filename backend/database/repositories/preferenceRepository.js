export function createPreferenceRepository(store) {
  return {
    getPreferences: (userId) => store.get(`preferences/${userId}`),
    deletePreferences: (userId) => store.delete(`preferences/${userId}`)
  };
}
