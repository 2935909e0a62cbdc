import { YStack } from "@tamagui/stacks";
import { VenueIllustration } from "../brand/VenueIllustration";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

const PICTURE_SIZE = 168;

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
  return (
    <YStack flexGrow={1} alignItems="center" justifyContent="center" gap={8} paddingVertical={24}>
      <YStack marginBottom={12}>
        <YStack width={PICTURE_SIZE} height={PICTURE_SIZE} borderRadius="round" overflow="hidden">
          <VenueIllustration seed={title} kind={venueKind} />
        </YStack>
        {icon && (
          <YStack
            position="absolute"
            right={-4}
            bottom={-4}
            padding={12}
            borderRadius="round"
            borderWidth={4}
            borderColor="background"
            backgroundColor="highlight"
          >
            <Icon icon={icon} size={24} color="onBright" />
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
