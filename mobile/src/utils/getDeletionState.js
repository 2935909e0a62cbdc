/** Returns "done", "overdue", "retrying" or "running" for a deletion request at `now`. */
export function getDeletionState({ completedAt, deadlineAt, lastFailedAt }, now) {
  if (completedAt) return "done";
  if (new Date(deadlineAt) < now) return "overdue";
  return lastFailedAt ? "retrying" : "running";
}
