export function describeAttempts(userId, limit) {
  return {
    collection: "applications",
    where: [["userId", "==", userId]],
    orderBy: [["attemptNumber", "desc"]],
    limit
  };
}

/** Pending applications, oldest first, narrowed by any further `where` rows. */
export function describeQueue(...filters) {
  return {
    collection: "applications",
    where: [["status", "==", "pending"], ...filters],
    orderBy: [["submittedAt", "asc"]]
  };
}
