import { XStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { formatRecentInstant, joinDetails } from "../../utils/textFormats";
import { AlertBanner } from "./AlertBanner";
import { AppText } from "./AppText";
import { useDevice } from "./DeviceContext";
import { Icon } from "./Icon";

/**
 * Says how old the data of `query` is while the phone is offline or the query is failing.
 * `isInline` draws it as a centred caption.
 */
export function OfflineBanner({ query, isInline = false }) {
  const { clock, isOnline } = useDevice();
  if (query.data === undefined || (isOnline && !query.error)) return null;

  // TanStack stamps data with the system clock, so the age is applied to the injected clock.
  const now = clock.getNow();
  const updatedAt = new Date(now.getTime() - (Date.now() - query.dataUpdatedAt));
  const lastUpdated =
    query.dataUpdatedAt > 0 && `Last updated ${formatRecentInstant(updatedAt, now)}`;
  const message = joinDetails(isOnline ? "Can't connect" : "You're offline", lastUpdated);

  if (!isInline) return <AlertBanner icon={CloudOff} message={message} />;
  return (
    <XStack role="alert" alignItems="center" justifyContent="center" gap={6}>
      <Icon icon={CloudOff} size={14} color="foregroundMuted" />
      <AppText variant="caption" color="foregroundMuted">
        {message}
      </AppText>
    </XStack>
  );
}
