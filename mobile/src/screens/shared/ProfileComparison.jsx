import { XStack, YStack } from "@tamagui/stacks";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import { AppText } from "../../components/base/AppText";
import { Avatar } from "../../components/base/Avatar";
import { Icon } from "../../components/base/Icon";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";

const PHOTO_SIZE = 104;

/** The name and photo on the card, beside those that `change` asks for. */
export function ProfileComparison({ change }) {
  return (
    <XStack alignItems="flex-start" gap={4}>
      <Identity
        label="On the card"
        fullName={change.currentFullName}
        photoUrl={change.currentPhotoUrl}
      />
      <YStack height={PHOTO_SIZE} justifyContent="center">
        <Icon icon={ArrowRight} color="foregroundMuted" />
      </YStack>
      <Identity
        label={getChangeLabel(change)}
        fullName={change.fullName ?? change.currentFullName}
        photoUrl={change.photoUrl ?? change.currentPhotoUrl}
      />
    </XStack>
  );
}

function Identity({ label, fullName, photoUrl }) {
  return (
    <YStack flex={1} minWidth={0} alignItems="center">
      <Avatar
        fullName={fullName}
        photoUrl={photoUrl}
        size={PHOTO_SIZE}
        borderRadius="panel"
        marginBottom={8}
      />
      <AppText
        variant="caption"
        color="foregroundMuted"
        align="center"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {label}
      </AppText>
      <AppText
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={{ alignSelf: "stretch" }}
      >
        {fullName}
      </AppText>
    </YStack>
  );
}

function getChangeLabel({ fullName, photoUrl }) {
  if (fullName && photoUrl) return "Both new";
  return fullName ? "New name" : "New photo";
}
