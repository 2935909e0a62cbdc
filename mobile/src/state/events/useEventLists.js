import { useState } from "react";
import { useLiveDocuments } from "../queries/useLiveDocuments";
import { usePagedLiveQuery } from "../queries/usePagedLiveQuery";
import { useServices } from "../ServicesContext";
import { useAttendance } from "./useAttendance";

export const EVENT_LIST_KEY = "eventList";

/** Events that had not ended when the screen mounted. */
export function useUpcomingEvents() {
  return useEventPages({ period: "upcoming" });
}

/** `period` is upcoming or past. */
export function useVenueEvents(venueId, period) {
  return useEventPages({ venueId, period });
}

/** The events that the member attends or waits for. */
export function useOwnEvents() {
  const attendance = useAttendance();
  const events = useLiveDocuments("events", Object.keys(attendance.data ?? {}), { isStored: true });
  return attendance.data ? events : attendance;
}

function useEventPages({ venueId = null, period }) {
  const [mountedAt] = useState(useServices().clock.getNow);
  const isPast = period === "past";
  const timeFilter = ["endsAt", isPast ? "<=" : ">", mountedAt];

  // The descriptor differs at each start, so the stored copy needs a key of its own.
  return usePagedLiveQuery(
    {
      collection: "events",
      where: venueId ? [["venueId", "==", venueId], timeFilter] : [timeFilter],
      orderBy: [["endsAt", isPast ? "desc" : "asc"]]
    },
    { isStored: true, firstPageKey: [EVENT_LIST_KEY, venueId, period] }
  );
}
