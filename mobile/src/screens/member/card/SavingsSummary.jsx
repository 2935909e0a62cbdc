export function SavingsSummary() {
  return null;
}
