import { SECOND_MS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import Lock from "lucide-react-native/icons/lock";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { getFailureMessage } from "../../../utils/getFailureMessage";
import { formatCount } from "../../../utils/textFormats";
import { PinDots } from "./PinDots";

// The prompt does not scroll, so above this scale it would leave no room for the card.
const MAX_PROMPT_FONT_SCALE = 2;

/** The instruction or the last refusal, above the typed digits or the lockout's countdown. */
export function PinPrompt({ digitCount, error, lockRemainingMs, gap }) {
  const isLocked = lockRemainingMs > 0;
  const problem = getProblem(error, isLocked);
  const remainingAttemptCount = error?.details?.remainingAttemptCount;
  useAnnouncement(problem);

  return (
    <YStack gap={gap} alignItems="center">
      <XStack
        role={problem ? "alert" : undefined}
        columnGap={8}
        flexWrap="wrap"
        justifyContent="center"
      >
        <PromptText
          variant={problem ? "bodyStrong" : "body"}
          color={problem ? "onDanger" : "foreground"}
          align="center"
        >
          {problem ?? "Staff: enter your venue PIN"}
        </PromptText>
        {remainingAttemptCount > 0 && (
          <PromptText color="foregroundMuted">
            {formatCount(remainingAttemptCount, "try", "tries")} left
          </PromptText>
        )}
      </XStack>
      <XStack minHeight={22} alignItems="center" gap={6}>
        {isLocked ? (
          <>
            <Icon icon={Lock} size={16} />
            <PromptText role="timer" variant="bodyStrong" isTabular>
              {`Try again in ${formatCountdown(lockRemainingMs)}`}
            </PromptText>
          </>
        ) : (
          <PinDots digitCount={digitCount} error={problem && error} />
        )}
      </XStack>
    </YStack>
  );
}

function PromptText(textProps) {
  return <AppText maxFontSizeMultiplier={MAX_PROMPT_FONT_SCALE} {...textProps} />;
}

function getProblem(error, isLocked) {
  if (error?.details?.retryAfterMs > 0 && !isLocked) return null;
  if (error && error.reason !== "pin_locked") return getFailureMessage(error);
  return isLocked ? "Too many wrong PINs" : null;
}

/** Returns "4:59", or "23 h 5 min" from an hour up. */
function formatCountdown(durationMs) {
  const secondCount = Math.ceil(durationMs / SECOND_MS);
  const minuteCount = Math.floor(secondCount / 60);
  if (minuteCount >= 60) return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
  return `${minuteCount}:${String(secondCount % 60).padStart(2, "0")}`;
}
