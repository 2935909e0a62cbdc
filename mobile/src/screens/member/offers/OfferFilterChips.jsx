export function OfferFilterChips() {
  return null;
}
