import { isInsideCity } from "@fyraften/domain";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { StatusBarScrim } from "../../../components/layout/StatusBarScrim";
import { CityMap } from "../../../components/map/CityMap";
import { MapFooter } from "../../../components/map/MapFooter";
import { MapLegend } from "../../../components/map/MapLegend";
import { MarkerLayer } from "../../../components/map/MarkerLayer";
import { PositionDot } from "../../../components/map/PositionDot";
import { useMapPalette } from "../../../components/map/useMapPalette";
import { ZoomButtons } from "../../../components/map/ZoomButtons";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useDevicePosition } from "../../../hooks/useDevicePosition";
import { useCatalog } from "../../../state/catalog/useCatalog";
import { SIZES } from "../../../theme/designTokens";
import { OfferFilterChips } from "../offers/OfferFilterChips";
import { getNearMeFraming } from "./mapFramings";
import { MapNotices } from "./MapNotices";
import { NearMeButton } from "./NearMeButton";
import { useVenueMap } from "./useVenueMap";
import { VenueSheet } from "./VenueSheet";

export function VenueMapScreen() {
  const insets = useSafeAreaInsets();
  const mapPalette = useMapPalette();
  const catalog = useCatalog();
  const now = useCurrentTime();
  const { position } = useDevicePosition();
  const venueMap = useVenueMap(catalog.data, now);
  const { controller, selectedVenues, clearSelection } = venueMap;
  const hasSelection = selectedVenues.length > 0;

  function showPosition(devicePosition) {
    clearSelection();
    controller.showFraming(getNearMeFraming(devicePosition));
  }

  return (
    <ScreenLayout isScrollable={false} isFullBleed toastPosition="top">
      <CityMap controller={controller} onPress={clearSelection}>
        <MarkerLayer
          controller={controller}
          venues={venueMap.pinnedVenues}
          tonightVenueIds={venueMap.tonightVenueIds}
          selectedVenueIds={venueMap.selectedVenueIds}
          onMarkerPress={venueMap.pressMarker}
        />
        {position && isInsideCity(position) && (
          <PositionDot controller={controller} position={position} />
        )}
      </CityMap>
      <StatusBarScrim color={mapPalette.land} opacity={0.9} />
      <View style={[styles.header, { paddingTop: insets.top + 8 }]}>
        <OfferFilterChips />
        <MapNotices catalog={catalog} matchCount={venueMap.matchingVenues.length} />
      </View>
      <MapFooter legend={!hasSelection && <MapLegend />}>
        {!hasSelection && <ZoomButtons controller={controller} />}
        <NearMeButton onLocated={showPosition} />
      </MapFooter>
      {hasSelection && (
        <VenueSheet
          venues={selectedVenues}
          position={position}
          now={now}
          onClose={clearSelection}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  header: { gap: 8, paddingHorizontal: SIZES.gutter, pointerEvents: "box-none" }
});
