import { SECOND_MS } from "@fyraften/domain";
import { usePreventRemove } from "@react-navigation/native";
import { YStack } from "@tamagui/stacks";
import { useEffect, useReducer, useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { useServices } from "../../../state/ServicesContext";
import { ConfirmLayout, useIsCompactLayout } from "./ConfirmLayout";
import { PIN_LENGTH } from "./PinDots";
import { PinKeypad } from "./PinKeypad";
import { PinPrompt } from "./PinPrompt";

/** `confirmation` is the mutation of useConfirmOffer, and `onSubmit` gets the typed PIN. */
export function PinEntryView({ confirmation, pinLock, onSubmit, ...layoutProps }) {
  const { haptics } = useServices();
  const isCompact = useIsCompactLayout();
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

  return (
    <ConfirmLayout
      {...layoutProps}
      isCloseDisabled={isSending}
      footer={
        <ActionButton
          label="Confirm"
          isLoading={isSending}
          isDisabled={!isSending && (isDisabled || pin.length < PIN_LENGTH)}
          onPress={submitPin}
        />
      }
    >
      <YStack flexGrow={1} gap={isCompact ? 4 : 16} paddingTop={isCompact ? 0 : 4}>
        <PinPrompt
          digitCount={isSending ? PIN_LENGTH : pin.length}
          error={error}
          lockRemainingMs={lockRemainingMs}
          gap={isCompact ? 0 : 8}
        />
        <PinKeypad
          gap={isCompact ? 4 : 8}
          isDisabled={isDisabled || isSending}
          onDigit={(digit) => changePin((typedPin) => typedPin + digit)}
          onDelete={() => changePin((typedPin) => typedPin.slice(0, -1))}
        />
      </YStack>
    </ConfirmLayout>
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
