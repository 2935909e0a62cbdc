import { YStack } from "@tamagui/stacks";
import { SIZES } from "../../theme/designTokens";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";

const VARIANT_COLORS = {
  outlined: { backgroundColor: "surface", borderColor: "borderSubtle" },
  filled: { backgroundColor: "surface", borderColor: "surface" },
  bare: { backgroundColor: "transparent", borderColor: "transparent" }
};

/** A round 44-point button. `label` is read by screen readers. */
export function IconButton({
  icon,
  label,
  variant = "outlined",
  color,
  fill,
  isDisabled = false,
  ...pressableProps
}) {
  return (
    <PressableArea aria-label={label} disabled={isDisabled} {...pressableProps}>
      <YStack
        width={SIZES.touchTarget}
        height={SIZES.touchTarget}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        borderWidth={SIZES.outline}
        opacity={isDisabled ? 0.4 : 1}
        {...VARIANT_COLORS[variant]}
      >
        <Icon icon={icon} color={color} fill={fill} />
      </YStack>
    </PressableArea>
  );
}
