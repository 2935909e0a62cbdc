export function useCatalog() {
  return { data: [] };
}
export function useCatalogVenue() {
  return undefined;
}
