import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { getFailureMessage } from "../../utils/getFailureMessage";
import { useDevice } from "./DeviceContext";
import { EmptyState } from "./EmptyState";
import { RowsSkeleton } from "./Skeleton";

/** What a screen shows while `query.data` is undefined: offline, a failure or the `skeleton`. */
export function QueryFallback({ query, skeleton = <RowsSkeleton />, hasIllustration }) {
  const { isOnline } = useDevice();

  if (!isOnline) {
    return (
      <EmptyState
        icon={CloudOff}
        hasIllustration={hasIllustration}
        title="You're offline"
        message="This loads by itself as soon as you have signal."
      />
    );
  }
  if (!query.error) return skeleton;
  return (
    <EmptyState
      icon={CircleAlert}
      hasIllustration={hasIllustration}
      title="This didn't load"
      message={getFailureMessage(query.error)}
      actionLabel="Try again"
      onAction={() => query.refetch()}
    />
  );
}
