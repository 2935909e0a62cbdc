import { YStack } from "@tamagui/stacks";
import { SIZES } from "../../theme/designTokens";

export function Divider() {
  return <YStack height={SIZES.divider} backgroundColor="borderSubtle" />;
}
