import { DAY_MS, HOUR_MS, MINUTE_MS } from "@fyraften/domain";
import { formatCount } from "./textFormats";

/** Returns the time from the ISO instant `since` to `now`: "5 min", "3 hours" or "2 days". */
export function formatElapsedTime(since, now) {
  const elapsedMs = now - new Date(since);
  if (elapsedMs >= DAY_MS) return formatCount(Math.floor(elapsedMs / DAY_MS), "day");
  if (elapsedMs >= HOUR_MS) return formatCount(Math.floor(elapsedMs / HOUR_MS), "hour");
  return `${Math.max(1, Math.floor(elapsedMs / MINUTE_MS))} min`;
}
