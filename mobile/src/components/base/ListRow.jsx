import { XStack, YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";
import { useIsTextLarge } from "./useIsTextLarge";

const MIN_LARGE_TEXT_WIDTH = "45%";

/**
 * A row with an `icon` or any `leading` element. With `onPress` it is a button with a chevron.
 * `statusTag` goes below the text, where it takes no width from a long title.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  statusTag,
  isDestructive = false,
  onPress,
  ...pressableProps
}) {
  const color = isDestructive ? "onDanger" : "foreground";
  // With large text, a wide trailing element wraps below the title instead of squeezing it.
  const canWrap = useIsTextLarge() && Boolean(trailing);
  const row = (
    <XStack
      minHeight={56}
      flexWrap={canWrap ? "wrap" : "nowrap"}
      alignItems="center"
      gap={12}
      paddingVertical={10}
    >
      {icon && (
        <YStack
          padding={10}
          borderRadius="input"
          backgroundColor={isDestructive ? "danger" : "surfaceMuted"}
        >
          <Icon icon={icon} color={color} />
        </YStack>
      )}
      {leading}
      <YStack flex={1} minWidth={canWrap ? MIN_LARGE_TEXT_WIDTH : 0}>
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="foregroundMuted">
            {subtitle}
          </AppText>
        )}
        {statusTag && <XStack marginTop={4}>{statusTag}</XStack>}
      </YStack>
      {trailing && <YStack marginLeft="auto">{trailing}</YStack>}
      {onPress && trailing === undefined && <Icon icon={ChevronRight} color="foregroundMuted" />}
    </XStack>
  );

  if (!onPress) return row;
  return (
    <PressableArea onPress={onPress} {...pressableProps}>
      {row}
    </PressableArea>
  );
}
