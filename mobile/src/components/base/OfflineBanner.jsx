import CloudOff from "lucide-react-native/icons/cloud-off";
import { formatRecentInstant, joinDetails } from "../../utils/textFormats";
import { AlertBanner } from "./AlertBanner";
import { useDevice } from "./DeviceContext";

/** Says how old the data of `query` is while the phone is offline or the query is failing. */
export function OfflineBanner({ query }) {
  const { clock, isOnline } = useDevice();
  if (query.data === undefined || (isOnline && !query.error)) return null;

  // TanStack stamps data with the system clock, so the age is applied to the injected clock.
  const now = clock.getNow();
  const updatedAt = new Date(now.getTime() - (Date.now() - query.dataUpdatedAt));
  const lastUpdated =
    query.dataUpdatedAt > 0 && `Last updated ${formatRecentInstant(updatedAt, now)}`;
  return (
    <AlertBanner
      icon={CloudOff}
      message={joinDetails(isOnline ? "Can't connect" : "You're offline", lastUpdated)}
    />
  );
}
