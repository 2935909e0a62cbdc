import { useQueryClient } from "@tanstack/react-query";
import { liveQueryOptions } from "../queries/liveQueryOptions";
import { useLiveQuery } from "../queries/useLiveQuery";
import { useServices } from "../ServicesContext";
import { useAccount } from "../session/SessionProvider";

/** Its data maps an event id to the member's own status: going or waiting. */
export function useAttendance() {
  return useLiveQuery(describeAttendance(useAccount()), { isStored: true, select: selectStatuses });
}

/** Returns a function that restarts the listener, so that it reads the current statuses. */
export function useAttendanceRefresh() {
  const queryClient = useQueryClient();
  const { queryKey } = liveQueryOptions(useServices().database, describeAttendance(useAccount()));
  return () => queryClient.invalidateQueries({ queryKey });
}

function describeAttendance({ userId }) {
  return { document: `eventAttendances/${userId}` };
}

function selectStatuses(attendance) {
  return attendance?.statusByEventId ?? {};
}
