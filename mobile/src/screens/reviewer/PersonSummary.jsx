import { XStack, YStack } from "@tamagui/stacks";
import { AppText } from "../../components/base/AppText";
import { Avatar } from "../../components/base/Avatar";
import { MAX_DISPLAY_FONT_SCALE } from "../../theme/designTokens";
import { formatJob } from "../../utils/formatJob";

/** The photo, name and job of `person`, an applicant or a member, above one line of `detail`. */
export function PersonSummary({ person, detail }) {
  const { fullName, photoUrl } = person;

  return (
    <XStack alignItems="flex-start" gap={16}>
      <Avatar fullName={fullName} photoUrl={photoUrl} size={88} borderRadius="panel" />
      <YStack flex={1} alignSelf="center">
        <AppText
          role="heading"
          variant="heading"
          style={getNameSize(fullName)}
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

// A reviewer compares the whole name with the proof, so a long one shrinks and is never cut.
function getNameSize({ length }) {
  if (length <= 22) return { fontSize: 24, lineHeight: 30 };
  return length <= 40 ? { fontSize: 20, lineHeight: 26 } : { fontSize: 17, lineHeight: 22 };
}
