import { useMemo } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { createMarkerIndex } from "./createMarkerIndex";
import { VenueMarker } from "./VenueMarker";

/** The pins and clusters of `venues`. `onMarkerPress` gets a marker of createMarkerIndex. */
export function MarkerLayer({
  controller,
  venues,
  tonightVenueIds,
  selectedVenueIds,
  onMarkerPress
}) {
  const markerIndex = useMemo(() => createMarkerIndex(venues), [venues]);
  const markers = useStore(controller.viewportStore, useShallow(markerIndex.getVisibleMarkers));

  return markers.map((marker) => (
    <VenueMarker
      key={marker.id}
      camera={controller.camera}
      marker={marker}
      tonightCount={marker.venues.filter((venue) => tonightVenueIds.has(venue.id)).length}
      isSelected={marker.venues.some((venue) => selectedVenueIds.includes(venue.id))}
      onPress={onMarkerPress}
    />
  ));
}
