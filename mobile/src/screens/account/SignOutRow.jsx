export function SignOutRow() {
  return null;
}
