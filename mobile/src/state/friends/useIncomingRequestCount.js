export function useIncomingRequestCount() {
  return 0;
}
