import { getDetailZoom, unprojectPoint } from "@fyraften/domain";
import { useCallback, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { createStore } from "zustand/vanilla";
import { getFramingView, stepViewZoom } from "./cameraGeometry";
import { animateToView, getView } from "./cameraMotion";

// In points. Smaller than the margins with which tiles and markers are mounted.
const PUBLISH_STEP = 16;

/**
 * Returns the controller of one CityMap, which opens on `initialFraming` (see getFramingView).
 * `camera` moves on the UI thread. `viewportStore` follows it on the JS thread with the view and
 * the size, and each layer selects from it only the items that it must mount.
 */
export function useMapController(initialFraming, expectedHeight) {
  const windowSize = useWindowDimensions();
  const [viewportStore] = useState(() => {
    const size = { width: windowSize.width, height: expectedHeight ?? windowSize.height };
    return createStore(() => ({ ...getFramingView(initialFraming, size), ...size }));
  });
  const initialView = viewportStore.getInitialState();
  const x = useSharedValue(initialView.x);
  const y = useSharedValue(initialView.y);
  const resolution = useSharedValue(initialView.resolution);
  const camera = useMemo(() => ({ x, y, resolution }), [x, y, resolution]);

  const publishView = useCallback((view) => viewportStore.setState(view), [viewportStore]);
  useAnimatedReaction(
    () => {
      const view = getView(camera);
      const step = PUBLISH_STEP * view.resolution;
      return `${Math.round(view.x / step)} ${Math.round(view.y / step)} ${view.resolution}`;
    },
    (cellKey, previousCellKey) => {
      if (cellKey !== previousCellKey) scheduleOnRN(publishView, getView(camera));
    }
  );

  return useMemo(
    () => ({
      camera,
      viewportStore,
      getCenter: () => unprojectPoint(getView(camera)),
      getZoom: () => getDetailZoom(camera.resolution.get()),
      showFraming(framing) {
        animateToView(camera, getFramingView(framing, viewportStore.getState()));
      },
      stepZoom(levelCount) {
        const size = viewportStore.getState();
        const center = { x: size.width / 2, y: size.height / 2 };
        animateToView(camera, stepViewZoom(getView(camera), levelCount, center, size));
      }
    }),
    [camera, viewportStore]
  );
}
