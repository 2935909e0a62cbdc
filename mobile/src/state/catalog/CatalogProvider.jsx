export function CatalogProvider({ children }) {
  return children;
}
