import { XStack } from "@tamagui/stacks";
import { ActionButton } from "../../../components/base/ActionButton";

/** `controls` is the result of useFriendRequestControls. */
export function RequestAnswerButtons({ fullName, controls, isCompact }) {
  return (
    <XStack gap={8}>
      <ActionButton
        label="Accept"
        aria-label={`Accept ${fullName}`}
        flex={1}
        isCompact={isCompact}
        {...controls.getButtonProps("accept")}
      />
      <ActionButton
        label="Decline"
        aria-label={`Decline ${fullName}`}
        variant="secondary"
        flex={1}
        isCompact={isCompact}
        {...controls.getButtonProps("decline")}
      />
    </XStack>
  );
}
