import {
  formatDistance,
  formatOfferBadge,
  formatTodayHours,
  getDistanceMeters
} from "@fyraften/domain";
import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { memo, useEffect, useRef, useState } from "react";
import { RefreshControl } from "react-native";
import { CardSeparator, QueryList } from "../../../components/base/QueryList";
import { OfferCardLayout } from "../../../components/offers/OfferCard";
import { OfferCardsSkeleton } from "../../../components/offers/OfferCardsSkeleton";
import { usePalette } from "../../../theme/usePalette";
import { formatWeekdayAndTime } from "../../../utils/offerTexts";
import { FavouriteButton } from "./FavouriteButton";

/**
 * The virtualised cards of `listings`. With `laterAt` they describe that instant instead of `now`.
 * The list returns to its top when `scrollResetKey` changes. Other props go to QueryList.
 */
export function OfferList(props) {
  const { catalog, listings, now, laterAt, position, scrollResetKey, ...listProps } = props;
  const palette = usePalette();
  const listRef = useRef(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  async function refreshCatalog() {
    setIsRefreshing(true);
    await catalog.refetch();
    setIsRefreshing(false);
  }

  function renderListing({ item: { offer, venue, status } }) {
    return (
      <OfferRow
        offer={offer}
        venue={venue}
        isLive={status.isLive && !laterAt}
        badgeText={laterAt ? `On ${formatWeekdayAndTime(laterAt)}` : formatOfferBadge(status, now)}
        hoursText={formatTodayHours(offer, venue, laterAt ?? now)}
        distanceText={position && formatDistance(getDistanceMeters(position, venue))}
      />
    );
  }

  return (
    <QueryList
      ref={listRef}
      testID="offer-list"
      query={catalog}
      rows={listings}
      keyExtractor={getListingKey}
      renderItem={renderListing}
      ItemSeparatorComponent={CardSeparator}
      skeleton={<OfferCardsSkeleton />}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={palette.primary}
          colors={[palette.primary]}
          progressBackgroundColor={palette.surface}
          onRefresh={refreshCatalog}
        />
      }
      {...listProps}
    />
  );
}

// Its props are catalog objects and primitives, so a tick or a keystroke renders it only if its
// text changes. The heart is the card's sibling: a screen reader cannot reach a nested button.
const OfferRow = memo(function OfferRow(cardProps) {
  const navigation = useNavigation();
  const { offer, venue } = cardProps;

  return (
    <YStack>
      <OfferCardLayout
        {...cardProps}
        onPress={() => navigation.navigate("OfferDetail", { venueId: venue.id, offerId: offer.id })}
      />
      <YStack position="absolute" top={10} right={10}>
        <FavouriteButton venue={venue} variant="filled" />
      </YStack>
    </YStack>
  );
});

function getListingKey({ offer, venue }) {
  return `${venue.id}/${offer.id}`;
}
