import { SECOND_MS } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { SIZES } from "../../../theme/designTokens";

/** Counts down to `resendAt`, then offers a new code. */
export function ResendButton({ resendAt, isLoading, onPress }) {
  const remainingSeconds = Math.ceil((resendAt - useCurrentTime(SECOND_MS)) / SECOND_MS);

  return (
    <YStack minHeight={SIZES.touchTarget} alignItems="flex-start" justifyContent="center">
      {remainingSeconds > 0 ? (
        <AppText color="foregroundMuted" isTabular>
          No mail? Check spam, or ask again in {remainingSeconds}&nbsp;s.
        </AppText>
      ) : (
        <ActionButton
          label="Send a new code"
          icon={RotateCw}
          variant="quiet"
          isCompact
          isLoading={isLoading}
          onPress={onPress}
        />
      )}
    </YStack>
  );
}
