import { getDetailZoom, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useStore } from "zustand";
import { SIZES } from "../../theme/designTokens";
import { IconButton } from "../base/IconButton";

export function ZoomButtons({ controller }) {
  const zoom = useStore(controller.viewportStore, (viewport) => getDetailZoom(viewport.resolution));

  return (
    <YStack
      borderRadius="round"
      borderWidth={SIZES.outline}
      borderColor="borderSubtle"
      backgroundColor="surface"
    >
      <IconButton
        icon={Plus}
        label="Zoom in"
        variant="bare"
        isDisabled={zoom === MAX_MAP_ZOOM}
        onPress={() => controller.stepZoom(1)}
      />
      <YStack height={SIZES.divider} marginHorizontal={10} backgroundColor="borderSubtle" />
      <IconButton
        icon={Minus}
        label="Zoom out"
        variant="bare"
        isDisabled={zoom === MIN_MAP_ZOOM}
        onPress={() => controller.stepZoom(-1)}
      />
    </YStack>
  );
}
