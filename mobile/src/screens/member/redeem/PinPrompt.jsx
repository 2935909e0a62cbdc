import { SECOND_MS } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import Lock from "lucide-react-native/icons/lock";
import { Icon } from "../../../components/base/Icon";
import { useAnnouncement } from "../../../components/base/useAnnouncement";
import { getFailureMessage } from "../../../utils/getFailureMessage";
import { formatCount } from "../../../utils/textFormats";
import { CardText } from "../card/CardText";
import { PinDots } from "./PinDots";

/** Two lines above the keypad, of one height in every state so that no key moves under a finger. */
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
        <CardText
          variant={problem ? "bodyStrong" : "body"}
          color={problem ? "onDanger" : "foreground"}
          align="center"
        >
          {problem ?? "Staff: enter your venue PIN"}
        </CardText>
        {remainingAttemptCount > 0 && (
          <CardText color="foregroundMuted">
            {formatCount(remainingAttemptCount, "try", "tries")} left
          </CardText>
        )}
      </XStack>
      <XStack minHeight={22} alignItems="center" gap={6}>
        {isLocked ? (
          <>
            <Icon icon={Lock} size={16} />
            <CardText role="timer" variant="bodyStrong" isTabular>
              {`Try again in ${formatCountdown(lockRemainingMs)}`}
            </CardText>
          </>
        ) : (
          <PinDots digitCount={digitCount} error={problem && error} />
        )}
      </XStack>
    </YStack>
  );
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
