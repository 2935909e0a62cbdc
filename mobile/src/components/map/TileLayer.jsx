import {
  getBundledTileIndex,
  getMapResolution,
  getTileRectangle,
  getVisibleTileKeys,
  parseTileKey,
  TILE_SIZE
} from "@fyraften/domain";
import { Image } from "expo-image";
import { memo } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { TILE_SOURCES } from "../../../assets/map/tileSources";
import { getTranslation } from "./cameraMotion";
import { useMapThemeName } from "./useMapPalette";

// Neighbours overlap by one pixel, or a seam shows between them at a fractional offset.
const OVERLAP_SCALE = (TILE_SIZE + StyleSheet.hairlineWidth) / TILE_SIZE;

export function TileLayer({ controller }) {
  const themeName = useMapThemeName();
  const tileKeys = useStore(controller.viewportStore, useShallow(getVisibleTileKeys));

  return tileKeys.map((tileKey) => (
    <MapTile key={tileKey} tileKey={tileKey} themeName={themeName} camera={controller.camera} />
  ));
}

// Each tile has its own transform, so no view is larger than a tile and no offset than the screen.
const MapTile = memo(function MapTile({ tileKey, themeName, camera }) {
  const tile = parseTileKey(tileKey);
  const { left, top, right, bottom } = getTileRectangle(tile);
  const tileResolution = getMapResolution(tile.zoom);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      ...getTranslation(camera, (left + right) / 2, (top + bottom) / 2),
      { scale: (OVERLAP_SCALE * tileResolution) / camera.resolution.get() }
    ]
  }));

  return (
    <Animated.View testID={`map-tile-${tileKey}`} style={[styles.tile, transformStyle]}>
      <Image
        source={TILE_SOURCES[themeName][tile.zoom]()[getBundledTileIndex(tile)]}
        allowDownscaling={false}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  tile: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: TILE_SIZE,
    height: TILE_SIZE,
    margin: -TILE_SIZE / 2
  }
});
