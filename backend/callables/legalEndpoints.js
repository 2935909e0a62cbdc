export function createLegalEndpoints() {
  return {};
}
