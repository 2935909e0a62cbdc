export function RedemptionNotices() {
  return null;
}
