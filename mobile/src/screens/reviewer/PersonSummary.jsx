import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../components/base/AppText";
import { Avatar } from "../../components/base/Avatar";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";
import { formatJob } from "../../utils/formatJob";

const LONG_NAME_LENGTH = 22;

/** The photo, name and job of `person`, an applicant or a member, above one line of `detail`. */
export function PersonSummary({ person, detail }) {
  const { fullName, photoUrl } = person;
  const nameStyle = fullName.length > LONG_NAME_LENGTH ? null : { fontSize: 24, lineHeight: 30 };

  return (
    <XStack alignItems="flex-start" gap={16}>
      <Avatar fullName={fullName} photoUrl={photoUrl} size={88} borderRadius="panel" />
      <YStack flex={1} alignSelf="center">
        <AppText
          role="heading"
          variant="heading"
          style={nameStyle}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {fullName}
        </AppText>
        <AppText>{formatJob(person)}</AppText>
        <AppText variant="caption" color="foregroundMuted">
          {detail}
        </AppText>
      </YStack>
    </XStack>
  );
}
