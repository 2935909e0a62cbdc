export function OfferCard() {
  return null;
}
