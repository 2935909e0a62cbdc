import { VENUE_KIND_LABELS } from "@fyraften/domain";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { SIZES } from "../../theme/designTokens";
import { PressableArea } from "../base/PressableArea";
import { VENUE_KIND_ICONS } from "../brand/venueKindIcons";
import { MapAnchor } from "./MapAnchor";
import { MapPin } from "./MapPin";

const Z_INDEXES = { other: 1, tonight: 2, selected: 3 };

/** One venue's pin or a cluster's count. `tonightCount` of its venues have an offer tonight. */
export const VenueMarker = memo(function VenueMarker({
  camera,
  marker,
  tonightCount,
  isSelected,
  onPress
}) {
  const { x, y, venues, isSeparable } = marker;
  const variant = getPinVariant(isSelected, tonightCount);
  const isCluster = venues.length > 1;

  return (
    <MapAnchor camera={camera} x={x} y={y} style={{ zIndex: Z_INDEXES[variant] }}>
      <PressableArea
        testID="map-marker"
        aria-label={formatMarkerLabel(venues, tonightCount)}
        aria-expanded={isSeparable ? undefined : isSelected}
        accessibilityHint={isSeparable ? "Zooms in" : undefined}
        style={styles.touchTarget}
        onPress={() => onPress(marker)}
      >
        <MapPin
          icon={isCluster ? undefined : VENUE_KIND_ICONS[venues[0].kind]}
          count={venues.length}
          variant={variant}
        />
      </PressableArea>
    </MapAnchor>
  );
});

function getPinVariant(isSelected, tonightCount) {
  if (isSelected) return "selected";
  return tonightCount > 0 ? "tonight" : "other";
}

function formatMarkerLabel(venues, tonightCount) {
  if (venues.length > 1)
    return `${venues.length} venues, ${tonightCount || "none"} with an offer tonight`;

  const [{ name, kind }] = venues;
  return `${name}, ${VENUE_KIND_LABELS[kind]}, ${tonightCount ? "offer" : "no offer"} tonight`;
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center"
  }
});
