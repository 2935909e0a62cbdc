import { XStack } from "@tamagui/stacks";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { SIZES } from "../../theme/designTokens";
import { AppText } from "./AppText";
import { useDevice } from "./DeviceContext";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";

/** `role` is checkbox or radio. A chip with `hasMenu` is a button that opens a sheet. */
export function FilterChip({
  label,
  icon,
  isSelected = false,
  hasMenu = false,
  role = "checkbox",
  onPress,
  ...pressableProps
}) {
  const { haptics } = useDevice();
  const leadingIcon = icon ?? (isSelected && !hasMenu ? Check : null);

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <PressableArea
      role={hasMenu ? "button" : role}
      aria-label={label}
      aria-checked={hasMenu ? undefined : isSelected}
      onPress={handlePress}
      {...pressableProps}
    >
      <XStack
        minHeight={SIZES.touchTarget}
        paddingHorizontal={14}
        gap={6}
        alignItems="center"
        borderRadius="round"
        borderWidth={SIZES.outline}
        borderColor={isSelected ? "primary" : "borderSubtle"}
        backgroundColor={isSelected ? "surfaceMuted" : "surface"}
      >
        {leadingIcon && <Icon icon={leadingIcon} size={16} />}
        <AppText variant="label">{label}</AppText>
        {hasMenu && <Icon icon={ChevronDown} size={16} />}
      </XStack>
    </PressableArea>
  );
}
