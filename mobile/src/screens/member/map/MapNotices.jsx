import { XStack } from "@tamagui/stacks";
import CloudOff from "lucide-react-native/icons/cloud-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { ActivityIndicator } from "react-native";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { FailureBanner } from "../../../components/base/FailureBanner";
import { OfflineBanner } from "../../../components/base/OfflineBanner";
import { useOfferFilters } from "../../../state/catalog/useOfferFilters";
import { useIsOnline } from "../../../state/useIsOnline";
import { SIZES } from "../../../theme/designTokens";
import { usePalette } from "../../../theme/usePalette";

/** Says why pins are missing or old. The map itself needs no data, so it stays usable. */
export function MapNotices({ catalog, matchCount }) {
  const isOnline = useIsOnline();
  const { hasFilters, clearFilters } = useOfferFilters();

  if (catalog.data === undefined) {
    if (!isOnline)
      return (
        <AlertBanner icon={CloudOff} message="You're offline. Venues load when you have signal." />
      );
    if (catalog.error)
      return <FailureBanner error={catalog.error} onRetry={() => catalog.refetch()} />;
    return <LoadingNotice />;
  }

  return (
    <>
      <OfflineBanner query={catalog} />
      {matchCount === 0 && (
        <AlertBanner
          icon={MapPinOff}
          message={
            hasFilters ? "No venues match these filters" : "The first venues are on their way."
          }
          actionLabel="Clear"
          onAction={hasFilters ? clearFilters : undefined}
        />
      )}
    </>
  );
}

function LoadingNotice() {
  return (
    <XStack
      accessible
      role="progressbar"
      aria-label="Loading"
      alignSelf="center"
      alignItems="center"
      gap={8}
      paddingHorizontal={14}
      paddingVertical={8}
      borderRadius="round"
      borderWidth={SIZES.outline}
      borderColor="borderSubtle"
      backgroundColor="surface"
    >
      <ActivityIndicator aria-hidden color={usePalette().primary} />
      <AppText variant="label">Finding venues</AppText>
    </XStack>
  );
}
