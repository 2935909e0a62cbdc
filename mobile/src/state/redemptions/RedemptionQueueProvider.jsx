export function RedemptionQueueProvider({ children }) {
  return children;
}
