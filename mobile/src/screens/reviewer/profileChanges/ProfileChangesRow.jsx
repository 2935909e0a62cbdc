export function ProfileChangesRow() {
  return null;
}
