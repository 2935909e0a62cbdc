import { useLiveQuery } from "../queries/useLiveQuery";
import { useAccount } from "../session/SessionProvider";

/** Its data maps an event id to the member's own status: going or waiting. */
export function useAttendance() {
  return useLiveQuery(
    { document: `eventAttendances/${useAccount().userId}` },
    { isStored: true, select: selectStatuses }
  );
}

function selectStatuses(attendance) {
  return attendance?.statusByEventId ?? {};
}
