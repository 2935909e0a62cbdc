import { YStack } from "@tamagui/stacks";
import { ActivityIndicator } from "react-native";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { RemoteImage } from "../../../components/base/RemoteImage";
import { SIZES } from "../../../theme/designTokens";
import { usePalette } from "../../../theme/usePalette";
import { PHOTO_PURPOSES } from "./photoPurposes";

const FRAME_SIZES = {
  member_photo: { width: 104, height: 104 },
  proof: { width: "100%", minHeight: 168 },
  venue_photo: { width: "100%", aspectRatio: PHOTO_PURPOSES.venue_photo.aspectRatio }
};

/** Shows `photo`, or while there is none, what belongs here. */
export function PhotoPreview({ purpose, photo, isLoading, isInvalid }) {
  const palette = usePalette();
  const { noun, icon, guidance } = PHOTO_PURPOSES[purpose];
  const validBorderColor = photo ? "borderSubtle" : "borderStrong";

  return (
    <YStack
      accessible
      role="img"
      aria-label={photo ? `Chosen ${noun}` : `No ${noun} yet`}
      alignItems="center"
      justifyContent="center"
      gap={8}
      padding={16}
      borderRadius="panel"
      borderWidth={SIZES.outline}
      borderStyle={photo ? "solid" : "dashed"}
      borderColor={isInvalid ? "onDanger" : validBorderColor}
      backgroundColor="surfaceMuted"
      overflow="hidden"
      {...FRAME_SIZES[purpose]}
    >
      {isLoading ? <ActivityIndicator color={palette.primary} /> : <Icon icon={icon} size={32} />}
      {!photo && purpose !== "member_photo" && (
        <AppText variant="caption" color="foregroundMuted" align="center">
          {guidance}
        </AppText>
      )}
      {photo && !isLoading && (
        <RemoteImage
          imageUrl={photo.imageUrl ?? photo.uri}
          isPublic={purpose === "venue_photo"}
          {...(purpose === "proof" && { contentFit: "contain", cachePolicy: "none" })}
        />
      )}
    </YStack>
  );
}
