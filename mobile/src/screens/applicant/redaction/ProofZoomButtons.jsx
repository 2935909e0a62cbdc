import { YStack } from "@tamagui/stacks";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { IconButton } from "../../../components/base/IconButton";
import { MAX_SCALE, MIN_SCALE } from "./viewportGeometry";

const ZOOM_FACTOR = 2;

/** Zooms `viewport` without a pinch, towards `selectedBox` if there is one. */
export function ProofZoomButtons({ viewport, selectedBox }) {
  function zoomIn() {
    viewport.zoomBy(ZOOM_FACTOR);
    if (selectedBox) viewport.centerOnBox(selectedBox);
  }

  return (
    <YStack position="absolute" top={6} right={6} gap={6}>
      <IconButton
        icon={ZoomIn}
        label="Zoom in"
        isDisabled={viewport.scale === MAX_SCALE}
        onPress={zoomIn}
      />
      {viewport.scale > MIN_SCALE && (
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => viewport.zoomBy(1 / ZOOM_FACTOR)}
        />
      )}
    </YStack>
  );
}
