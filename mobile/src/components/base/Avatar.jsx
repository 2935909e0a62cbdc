import { XStack, YStack } from "@tamagui/stacks";
import { AVATAR_COLORS } from "../../theme/designTokens";
import { pickByHash } from "../../utils/hashText";
import { getInitials } from "../../utils/textFormats";
import { AppText } from "./AppText";
import { RemoteImage } from "./RemoteImage";

const MAX_THUMBNAIL_SIZE = 110;

/** A person's photo over their initials. Other props go to its YStack. */
export function Avatar({ fullName, photoUrl, size = 44, ...stackProps }) {
  return (
    <YStack
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="round"
      overflow="hidden"
      backgroundColor={pickByHash(AVATAR_COLORS, fullName)}
      {...stackProps}
    >
      <AppText
        variant="subhead"
        color="onBright"
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {getInitials(fullName)}
      </AppText>
      <RemoteImage imageUrl={photoUrl} isThumbnail={size <= MAX_THUMBNAIL_SIZE} />
    </YStack>
  );
}

/** Overlapping avatars of `people`, each `{ fullName, photoUrl }`. */
export function AvatarGroup({ people, size = 32 }) {
  return (
    <XStack>
      {people.map(({ fullName, photoUrl }, index) => (
        <Avatar
          key={index}
          fullName={fullName}
          photoUrl={photoUrl}
          size={size}
          marginLeft={index > 0 ? -8 : 0}
          borderWidth={2}
          borderColor="surface"
        />
      ))}
    </XStack>
  );
}
