export function VisitSharingRow() {
  return null;
}
