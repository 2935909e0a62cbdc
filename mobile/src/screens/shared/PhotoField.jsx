export function PhotoField() {
  return null;
}
