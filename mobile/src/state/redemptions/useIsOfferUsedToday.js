export function useIsOfferUsedToday() {
  return false;
}
