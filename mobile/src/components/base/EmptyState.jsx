import { YStack } from "@tamagui/stacks";
import { VenueIllustration } from "../brand/VenueIllustration";
import { useIsShortLayout } from "../layout/useIsShortLayout";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const REGULAR_SIZES = { picture: 168, badgeIcon: 24, padding: 24 };
const COMPACT_SIZES = { picture: 96, badgeIcon: 16, padding: 8 };

/** A picture, a sentence and the next action. `icon` is drawn as a badge on the picture. */
export function EmptyState({
  title,
  message,
  icon,
  venueKind = "restaurant",
  hasIllustration = true,
  actionLabel,
  onAction,
  children
}) {
  const sizes = useIsShortLayout() ? COMPACT_SIZES : REGULAR_SIZES;

  return (
    <YStack
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      gap={8}
      paddingVertical={sizes.padding}
    >
      {hasIllustration && (
        <BadgedIllustration seed={title} venueKind={venueKind} icon={icon} sizes={sizes} />
      )}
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

function BadgedIllustration({ seed, venueKind, icon, sizes }) {
  return (
    <YStack marginBottom={sizes.padding / 2}>
      <YStack width={sizes.picture} height={sizes.picture} borderRadius="round" overflow="hidden">
        <VenueIllustration seed={seed} kind={venueKind} />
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
  );
}
