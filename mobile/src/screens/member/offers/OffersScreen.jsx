import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { SearchField } from "../../../components/forms/SearchField";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useDevicePosition } from "../../../hooks/useDevicePosition";
import { useCatalog } from "../../../state/catalog/useCatalog";
import { useOfferFilters } from "../../../state/catalog/useOfferFilters";
import { formatDayPart } from "../../../utils/offerTexts";
import { joinDetails } from "../../../utils/textFormats";
import { ProfileButton } from "../../account/ProfileButton";
import { RedemptionNotices } from "../redeem/RedemptionNotices";
import { NearestChip } from "./NearestChip";
import { NoOffersState } from "./NoOffersState";
import { OfferFilterChips } from "./OfferFilterChips";
import { OfferList } from "./OfferList";
import { useOfferListings } from "./useOfferListings";

export function OffersScreen() {
  const now = useCurrentTime();
  const catalog = useCatalog();
  const { position } = useDevicePosition();
  const { filters, clearFilters } = useOfferFilters();
  const [query, setQuery] = useState("");
  const [isNearestFirst, setIsNearestFirst] = useState(false);
  const sortOrigin = isNearestFirst ? position : null;
  const { listings, offerCount, liveCount } = useOfferListings({
    venues: catalog.data,
    query,
    filters,
    sortOrigin,
    now
  });
  const { favouriteVenueIds, ...selection } = filters;
  const hasOffersToFilter = catalog.data ? offerCount > 0 : !catalog.error;

  function clearSearchAndFilters() {
    setQuery("");
    clearFilters();
  }

  return (
    <ScreenLayout
      title="Offers"
      subtitle={joinDetails(formatDayPart(now), liveCount > 0 && `${liveCount} live now`)}
      headerTrailing={<ProfileButton />}
      isScrollable={false}
    >
      {hasOffersToFilter && (
        <YStack gap={12} paddingHorizontal="gutter" paddingBottom={8}>
          <SearchField placeholder="Venue, food or street" value={query} onChangeText={setQuery} />
          <OfferFilterChips>
            <NearestChip isSelected={sortOrigin !== null} onChange={setIsNearestFirst} />
          </OfferFilterChips>
        </YStack>
      )}
      <OfferList
        catalog={catalog}
        listings={listings}
        now={now}
        laterAt={filters.laterAt}
        position={position}
        scrollResetKey={JSON.stringify([query, selection, isNearestFirst])}
        header={<RedemptionNotices />}
        emptyState={
          <NoOffersState
            offerCount={offerCount}
            liveCount={liveCount}
            filters={filters}
            onClear={clearSearchAndFilters}
            onRefresh={catalog.refetch}
          />
        }
      />
    </ScreenLayout>
  );
}
