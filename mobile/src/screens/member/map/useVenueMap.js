import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useMapController } from "../../../components/map/useMapController";
import { useOfferFilters } from "../../../state/catalog/useOfferFilters";
import { useServices } from "../../../state/ServicesContext";
import {
  getClusterFraming,
  getMatchesFraming,
  getOverviewFraming,
  getSelectionFraming
} from "./mapFramings";
import { useMapVenues } from "./useMapVenues";

const NO_SELECTION = [];

/** The Map tab's state: which of the catalog's `venues` are pinned, selected and in view. */
export function useVenueMap(venues, now) {
  const navigation = useNavigation();
  const linkedVenueId = useRoute().params?.venueId;
  const linkedVenue = venues?.find((venue) => venue.id === linkedVenueId);
  const { haptics } = useServices();
  const { filters, hasFilters } = useOfferFilters();
  const [selectedVenueIds, setSelectedVenueIds] = useState(NO_SELECTION);
  const mapVenues = useMapVenues({ venues, filters, selectedVenueIds, now });
  const controller = useMapController(
    linkedVenue ? getSelectionFraming([linkedVenue]) : getOverviewFraming(venues)
  );

  const clearSelection = useCallback(() => setSelectedVenueIds(NO_SELECTION), []);
  const selectVenues = useCallback(
    (selectedVenues, zoom) => {
      setSelectedVenueIds(selectedVenues.map((venue) => venue.id));
      controller.showFraming(getSelectionFraming(selectedVenues, zoom));
    },
    [controller]
  );
  const pressMarker = useCallback(
    (marker) => {
      haptics.playSelection();
      if (!marker.isSeparable) return selectVenues(marker.venues, controller.getZoom());
      clearSelection();
      controller.showFraming(getClusterFraming(marker.venues, controller.getZoom()));
    },
    [clearSelection, controller, haptics, selectVenues]
  );

  const showMatches = useEffectEvent(() => {
    const { matchingVenues } = mapVenues;
    if (matchingVenues.length === 0) return;
    controller.showFraming(
      hasFilters ? getMatchesFraming(matchingVenues) : getOverviewFraming(matchingVenues)
    );
  });
  const hasVenues = venues?.length > 0;
  useEffect(() => {
    clearSelection();
    showMatches();
  }, [clearSelection, filters, hasVenues]);

  // Runs after the effect above, so a link wins. Clearing it lets the same link work again.
  useEffect(() => {
    if (!linkedVenue) return;
    selectVenues([linkedVenue]);
    navigation.setParams({ venueId: undefined });
  }, [linkedVenue, navigation, selectVenues]);

  return { ...mapVenues, controller, selectedVenueIds, pressMarker, clearSelection };
}
