import { YStack } from "@tamagui/stacks";
import { useWindowDimensions } from "react-native";
import { VenueIllustration } from "../brand/VenueIllustration";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const MIN_REGULAR_WINDOW_HEIGHT = 700;
const REGULAR_SIZES = { picture: 168, badgeIcon: 24, padding: 24 };
const COMPACT_SIZES = { picture: 96, badgeIcon: 16, padding: 8 };

/** A picture, a sentence and the next action. `icon` is drawn as a badge on the picture. */
export function EmptyState({
  title,
  message,
  icon,
  venueKind = "restaurant",
  actionLabel,
  onAction,
  children
}) {
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const sizes = isCompact ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={8}
      paddingVertical={sizes.padding}
    >
      <YStack marginBottom={sizes.padding / 2}>
        <YStack width={sizes.picture} height={sizes.picture} borderRadius="round" overflow="hidden">
          <VenueIllustration seed={title} kind={venueKind} />
        </YStack>
        {icon && (
          <YStack
            position="absolute"
            right={-4}
            bottom={-4}
            padding={sizes.badgeIcon / 2}
            borderRadius="round"
            borderWidth={4}
            borderColor="background"
            backgroundColor="highlight"
          >
            <Icon icon={icon} size={sizes.badgeIcon} color="onBright" />
          </YStack>
        )}
      </YStack>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="foregroundMuted" align="center" style={{ maxWidth: 320 }}>
          {message}
        </AppText>
      )}
      {onAction && (
        <YStack minWidth={160} marginTop={8}>
          <ActionButton label={actionLabel} onPress={onAction} />
        </YStack>
      )}
      {children}
    </YStack>
  );
}
