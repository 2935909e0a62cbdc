export function PositionField() {
  return null;
}
