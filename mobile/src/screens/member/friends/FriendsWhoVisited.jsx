export function FriendsWhoVisited() {
  return null;
}
