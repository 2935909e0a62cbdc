import { useDocumentCount } from "../queries/useDocumentCount";
import { useLiveQuery } from "../queries/useLiveQuery";
import { useAccount } from "../session/SessionProvider";
import { describeAttempts, describeQueue } from "./applicationQueries";

const MAX_ATTEMPT_COUNT = 10;
const MAX_SAME_NAME_COUNT = 3;
// The open application and the reviewer's own are skipped, so three candidates always hold the next.
const CANDIDATE_COUNT = 3;

/** `knownApplication` is shown until the listener's first answer. */
export function useApplication(applicationId, knownApplication) {
  return useLiveQuery(
    { document: `applications/${applicationId}` },
    { placeholderData: knownApplication }
  );
}

/**
 * Returns the application to open after `application`: the next newer one, or at the end of the
 * queue the oldest. It is null when there is none, and undefined while loading.
 */
export function useNextApplication(application) {
  const { userId } = useAccount();
  const newerQuery = useLiveQuery({
    ...describeQueue(["submittedAt", ">=", new Date(application.submittedAt)]),
    limit: CANDIDATE_COUNT
  });
  const oldestQuery = useLiveQuery({ ...describeQueue(), limit: CANDIDATE_COUNT });
  if (!newerQuery.data || !oldestQuery.data) return undefined;

  const candidates = [...newerQuery.data, ...oldestQuery.data];
  return candidates.find((other) => other.id !== application.id && other.userId !== userId) ?? null;
}

/** Returns the one-based `position` of `application` in the queue, and the `waitingCount`. */
export function useQueuePosition({ id, submittedAt }) {
  const olderCount = useDocumentCount(describeQueue(["submittedAt", "<", new Date(submittedAt)]));
  const waitingCount = useDocumentCount(describeQueue(), id);
  if (olderCount === undefined || waitingCount === undefined) return null;
  return { position: olderCount + 1, waitingCount };
}

export function useEarlierAttempts({ userId, attemptNumber }) {
  const { data = [] } = useLiveQuery(describeAttempts(userId, MAX_ATTEMPT_COUNT), {
    enabled: attemptNumber > 1
  });
  return data.filter((attempt) => attempt.attemptNumber < attemptNumber);
}

/** Returns the other members whose name equals the applicant's, ignoring case and accents. */
export function useSameNameMembers(application) {
  const { data = [] } = useLiveQuery(
    {
      collection: "members",
      where: [["normalizedName", "==", application?.normalizedName]],
      limit: MAX_SAME_NAME_COUNT
    },
    { enabled: Boolean(application) }
  );
  return data.filter((member) => member.userId !== application.userId);
}
