import { XStack } from "@tamagui/stacks";
import { SIZES } from "../../theme/designTokens";

/** The outline that every text, date and choice input shares. */
export function InputFrame({ isFocused = false, isInvalid = false, ...stackProps }) {
  const validBorderColor = isFocused ? "primary" : "borderStrong";
  return (
    <XStack
      minHeight={SIZES.buttonHeight}
      alignItems="center"
      gap={10}
      paddingHorizontal={14}
      borderRadius="input"
      borderWidth={SIZES.outline}
      borderColor={isInvalid ? "onDanger" : validBorderColor}
      backgroundColor="surface"
      {...stackProps}
    />
  );
}
