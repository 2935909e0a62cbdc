import { XStack } from "@tamagui/stacks";
import { ActionButton } from "../../components/base/ActionButton";

/** `subject` names what is being decided, for screen readers, where a list holds several pairs. */
export function DecisionButtons({
  refusalLabel,
  subject,
  isCompact,
  isPending,
  onRefuse,
  onApprove
}) {
  const getLabelProps = (label) => ({
    label,
    "aria-label": subject ? `${label} ${subject}` : label
  });

  return (
    <XStack gap={8}>
      <ActionButton
        {...getLabelProps(refusalLabel)}
        variant="secondary"
        isCompact={isCompact}
        isDisabled={isPending}
        flex={1}
        onPress={onRefuse}
      />
      <ActionButton
        {...getLabelProps("Approve")}
        isCompact={isCompact}
        isLoading={isPending}
        flex={1}
        onPress={onApprove}
      />
    </XStack>
  );
}
