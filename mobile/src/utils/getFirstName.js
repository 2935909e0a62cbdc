export function getFirstName(fullName) {
  return fullName.split(" ")[0];
}
