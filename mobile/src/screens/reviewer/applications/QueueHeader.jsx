import { XStack } from "@tamagui/stacks";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { AppText } from "../../../components/base/AppText";
import { IconButton } from "../../../components/base/IconButton";
import { useQueuePosition } from "../../../state/applications/useApplicationReview";
import { MAX_DISPLAY_FONT_SCALE } from "../../../theme/designTokens";

export function QueueHeader({ application, canSkip, onBack, onSkip }) {
  const queue = useQueuePosition(application);
  const isWaiting = queue !== null && application.status === "pending";

  return (
    <XStack
      alignItems="center"
      gap={12}
      paddingHorizontal="gutter"
      paddingTop={8}
      paddingBottom={12}
    >
      <IconButton icon={ArrowLeft} label="Back" onPress={() => onBack()} />
      <AppText
        variant="label"
        align="center"
        flex={1}
        isTabular
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
      >
        {isWaiting ? `${queue.position} of ${queue.waitingCount} waiting` : "Application"}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label="Skip to the next application"
        isDisabled={!canSkip}
        onPress={onSkip}
      />
    </XStack>
  );
}
