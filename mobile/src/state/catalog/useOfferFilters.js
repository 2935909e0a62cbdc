export function useOfferFilters() {
  return {};
}
