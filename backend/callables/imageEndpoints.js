export function createImageEndpoints() {
  return {};
}
