import Heart from "lucide-react-native/icons/heart";
import { EmptyState } from "../../../components/base/EmptyState";
import { useHasRoomForIllustration } from "../../../components/layout/useHasRoomForIllustration";
import { formatCount } from "../../../utils/textFormats";

/** Why the list is empty. `offerCount` and `liveCount` count the whole city's offers. */
export function NoOffersState({ offerCount, liveCount, filters, onClear, onRefresh }) {
  const hasIllustration = useHasRoomForIllustration();

  if (offerCount === 0) {
    return (
      <EmptyState
        title="No offers yet"
        message="Venues are joining. Their offers show up here as soon as they publish them."
        actionLabel="Check again"
        onAction={() => onRefresh()}
      />
    );
  }

  const hasNoFavourites = filters.favouriteVenueIds?.length === 0;
  return (
    <EmptyState
      hasIllustration={hasIllustration}
      title="No offers match these filters"
      icon={hasNoFavourites ? Heart : undefined}
      message={
        hasNoFavourites
          ? "Tap the heart on a venue to keep it here."
          : describeOtherOffers(offerCount, liveCount)
      }
      actionLabel="Clear"
      onAction={onClear}
    />
  );
}

function describeOtherOffers(offerCount, liveCount) {
  if (liveCount === 0) return `Clear them to see ${formatCount(offerCount, "offer")}.`;
  return `${formatCount(liveCount, "offer is", "offers are")} live elsewhere in the city.`;
}
