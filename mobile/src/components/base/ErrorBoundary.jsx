export function ErrorBoundary({ children }) {
  return children;
}
