import { XStack, YStack } from "@tamagui/stacks";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import { ActionButton } from "../../../components/base/ActionButton";
import { AlertBanner } from "../../../components/base/AlertBanner";
import { useServices } from "../../../state/ServicesContext";
import { CameraModal } from "./CameraModal";
import { PHOTO_PURPOSES } from "./photoPurposes";

/**
 * The Camera and Gallery buttons of the `choice` that usePhotoChoice returns, with the camera itself
 * and why the last choice failed. With a `leading` preview the buttons stack beside it.
 */
export function PhotoSourceButtons({ choice, leading }) {
  const { linking } = useServices();
  const { noun } = PHOTO_PURPOSES[choice.purpose];
  const buttonProps = {
    variant: "quiet",
    isCompact: true,
    isDisabled: choice.isLoading,
    flex: leading ? undefined : 1
  };

  return (
    <YStack gap={8}>
      <XStack alignItems="center" gap={16}>
        {leading}
        <YStack flex={1} flexDirection={leading ? "column" : "row"} gap={8}>
          <ActionButton
            label="Camera"
            aria-label={`Add ${noun} with the camera`}
            icon={Camera}
            onPress={choice.openCamera}
            {...buttonProps}
          />
          <ActionButton
            label="Gallery"
            aria-label={`Add ${noun} from the gallery`}
            icon={Images}
            onPress={choice.openGallery}
            {...buttonProps}
          />
        </YStack>
      </XStack>
      {choice.isCameraDenied && (
        <AlertBanner
          tone="warning"
          message="Fyraften isn't allowed to use the camera. Allow it in Settings, or use your gallery."
          actionLabel="Settings"
          onAction={() => linking.openSettings()}
        />
      )}
      {choice.hasFailed && (
        <AlertBanner tone="danger" message="We couldn't open that picture. Try another one." />
      )}
      <CameraModal
        isOpen={choice.isCameraOpen}
        purpose={choice.purpose}
        onCapture={choice.acceptCapture}
        onClose={choice.closeCamera}
      />
    </YStack>
  );
}
