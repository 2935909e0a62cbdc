import { CITY_CENTER } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { useCallback } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "../base/ActionButton";
import { getFooterPadding } from "../base/getFooterPadding";
import { ScreenHeader } from "../base/ScreenHeader";
import { CityMap } from "./CityMap";
import { DroppedPin } from "./DroppedPin";
import { MapFooter } from "./MapFooter";
import { useMapController } from "./useMapController";
import { ZoomButtons } from "./ZoomButtons";

const CITY_FRAMING = { positions: [CITY_CENTER], maxZoom: 13 };

/** A full-screen map that moves under a fixed pin. `onConfirm` gets the pin's `{ lat, lng }`. */
export function PositionPicker({ isOpen, onClose, ...contentProps }) {
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <PickerContent onClose={onClose} {...contentProps} />
      </GestureHandlerRootView>
    </Modal>
  );
}

function PickerContent({ initialPosition, onConfirm, onClose }) {
  const insets = useSafeAreaInsets();
  const controller = useMapController(
    initialPosition ? { positions: [initialPosition] } : CITY_FRAMING
  );
  const moveTo = useCallback(
    (position) => controller.showFraming({ positions: [position], maxZoom: controller.getZoom() }),
    [controller]
  );

  return (
    <YStack flex={1} paddingTop={insets.top} backgroundColor="background">
      <ScreenHeader
        title="Drop a pin"
        subtitle="Move the map to your front door"
        onBack={onClose}
      />
      <YStack flex={1}>
        <CityMap controller={controller} onPress={moveTo} />
        <DroppedPin />
        <MapFooter>
          <ZoomButtons controller={controller} />
        </MapFooter>
      </YStack>
      <YStack
        paddingHorizontal="gutter"
        paddingTop={12}
        paddingBottom={getFooterPadding(insets.bottom)}
      >
        <ActionButton label="Use this spot" onPress={() => onConfirm(controller.getCenter())} />
      </YStack>
    </YStack>
  );
}
