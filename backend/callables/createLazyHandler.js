/**
 * Returns a handler that calls `exportName` of the module that `loadService` imports. An instance
 * serves one function, so its cold start does not load the services of the others.
 */
export function createLazyHandler(loadService, exportName) {
  return async (context) => {
    const service = await loadService();
    return service[exportName](context);
  };
}
