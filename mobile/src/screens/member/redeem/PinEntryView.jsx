import { PIN_LENGTH, SECOND_MS } from "@fyraften/domain";
import { usePreventRemove } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { useEffect, useReducer, useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { useServices } from "../../../state/ServicesContext";
import { RADII } from "../../../theme/designTokens";
import { ConfirmLayout } from "./ConfirmLayout";
import { PinKeypad } from "./PinKeypad";
import { PinPrompt } from "./PinPrompt";
import { useConfirmMetrics } from "./useConfirmMetrics";

const SUBMIT_KEY_STYLE = { paddingHorizontal: 0, paddingVertical: 0, borderRadius: RADII.panel };

/** `confirmation` is the mutation of useConfirmOffer, and `onSubmit` gets the typed PIN. */
export function PinEntryView({ confirmation, pinLock, onSubmit, ...layoutProps }) {
  const { haptics } = useServices();
  const { isCompact } = useConfirmMetrics();
  const [pin, setPin] = useState("");
  const lockRemainingMs = useCountdownMs(pinLock.getRemainingMs);
  const { isPending: isSending, error } = confirmation;
  const isDisabled = pinLock.isPending || lockRemainingMs > 0;
  // The answer is shown here, so Android's back button waits for it, at most 10 s.
  usePreventRemove(isSending, () => {});

  function changePin(getNextPin) {
    haptics.playTap();
    if (error) confirmation.reset();
    setPin((typedPin) => getNextPin(typedPin).slice(0, PIN_LENGTH));
  }

  function submitPin() {
    onSubmit(pin);
    setPin("");
  }

  const submitProps = {
    isLoading: isSending,
    isDisabled: !isSending && (isDisabled || pin.length < PIN_LENGTH),
    onPress: submitPin
  };
  // A compact layout makes Confirm a key, which leaves its row to the offer's terms.
  const submitKey = isCompact ? (
    <ActionButton
      label={isSending ? "" : "Confirm"}
      aria-label="Confirm"
      isCompact
      flex={1}
      style={SUBMIT_KEY_STYLE}
      {...submitProps}
    />
  ) : null;

  return (
    <ConfirmLayout
      {...layoutProps}
      isCloseDisabled={isSending}
      footer={
        <YStack gap={isCompact ? 8 : 16}>
          <PinPrompt
            digitCount={isSending ? PIN_LENGTH : pin.length}
            error={error}
            lockRemainingMs={lockRemainingMs}
            gap={isCompact ? 0 : 8}
          />
          <PinKeypad
            isDisabled={isDisabled || isSending}
            submitKey={submitKey}
            onDigit={(digit) => changePin((typedPin) => typedPin + digit)}
            onDelete={() => changePin((typedPin) => typedPin.slice(0, -1))}
          />
          {!isCompact && <ActionButton label="Confirm" {...submitProps} />}
        </YStack>
      }
    />
  );
}

function useCountdownMs(getRemainingMs) {
  const [, renderAgain] = useReducer((count) => count + 1, 0);
  const remainingMs = getRemainingMs();
  const isRunning = remainingMs > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timerId = setInterval(renderAgain, SECOND_MS);
    return () => clearInterval(timerId);
  }, [isRunning]);
  return remainingMs;
}
