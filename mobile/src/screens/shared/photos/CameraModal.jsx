import { Theme } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { useMutation } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import SwitchCamera from "lucide-react-native/icons/switch-camera";
import X from "lucide-react-native/icons/x";
import { useCallback, useRef, useState } from "react";
import { Modal, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { AppText } from "../../../components/base/AppText";
import { IconButton } from "../../../components/base/IconButton";
import { PressableArea } from "../../../components/base/PressableArea";
import { useServices } from "../../../state/ServicesContext";
import { SIZES } from "../../../theme/designTokens";
import { PHOTO_PURPOSES } from "./photoPurposes";

/** A full-screen viewfinder. `onCapture` gets the captured file's URI. */
export function CameraModal({ isOpen, ...cameraProps }) {
  return (
    <Modal
      visible={isOpen}
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={cameraProps.onClose}
    >
      <Theme name="night">
        <StatusBar style="light" />
        <CameraPanel {...cameraProps} />
      </Theme>
    </Modal>
  );
}

function CameraPanel({ purpose, onCapture, onClose }) {
  const { aspectRatio, cameraTitle, guidance, facing: initialFacing } = PHOTO_PURPOSES[purpose];
  const { haptics, photos } = useServices();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef(null);
  const [facing, setFacing] = useState(initialFacing);
  const [status, setStatus] = useState("starting");
  const handleReady = useCallback(() => setStatus("ready"), []);
  const handleMountError = useCallback(() => setStatus("failed"), []);
  const capture = useMutation({
    mutationFn: async () => (await cameraRef.current.takePictureAsync()).uri,
    onMutate: () => void haptics.playTap(),
    onSuccess: (uri) => onCapture(uri)
  });

  return (
    <YStack
      flex={1}
      gap={16}
      paddingHorizontal="gutter"
      paddingTop={insets.top + 8}
      paddingBottom={insets.bottom + 16}
      backgroundColor="background"
    >
      <XStack alignItems="center" gap={12}>
        <IconButton icon={X} label="Close the camera" variant="filled" onPress={onClose} />
        <AppText role="heading" variant="heading">
          {cameraTitle}
        </AppText>
      </XStack>
      <YStack flex={1} minHeight={0} justifyContent="center">
        <YStack
          width="100%"
          maxHeight="100%"
          aspectRatio={Math.min(aspectRatio, 1)}
          borderRadius="card"
          overflow="hidden"
          backgroundColor="surface"
        >
          <photos.CameraView
            ref={cameraRef}
            facing={facing}
            style={StyleSheet.absoluteFill}
            onCameraReady={handleReady}
            onMountError={handleMountError}
          />
        </YStack>
      </YStack>
      {status === "failed" || capture.isError ? (
        <AlertBanner
          tone="danger"
          message="The camera isn't working. Close it and choose from your gallery instead."
        />
      ) : (
        <AppText color="foregroundMuted" align="center">
          {guidance}
        </AppText>
      )}
      <XStack alignItems="center" justifyContent="space-around">
        <YStack width={SIZES.touchTarget} />
        <ShutterButton
          isDisabled={status !== "ready" || capture.isPending}
          onPress={() => capture.mutate()}
        />
        <IconButton
          icon={SwitchCamera}
          label="Switch camera"
          variant="filled"
          onPress={() => setFacing(facing === "front" ? "back" : "front")}
        />
      </XStack>
    </YStack>
  );
}

function ShutterButton({ isDisabled, onPress }) {
  return (
    <PressableArea aria-label="Take the photo" disabled={isDisabled} onPress={onPress}>
      <YStack
        padding={4}
        borderRadius="round"
        borderWidth={4}
        borderColor="foreground"
        opacity={isDisabled ? 0.4 : 1}
      >
        <YStack width={60} height={60} borderRadius="round" backgroundColor="live" />
      </YStack>
    </PressableArea>
  );
}
