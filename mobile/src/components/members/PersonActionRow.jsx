import { XStack, YStack } from "@tamagui/stacks";
import { hasLongName } from "../../utils/hasLongName";
import { useIsTextLarge } from "../base/useIsTextLarge";
import { useIsNarrowLayout } from "../layout/useIsNarrowLayout";
import { PersonRow } from "./PersonRow";

// An avatar and its gap, so that a stacked action lines up with the name.
const NAME_INSET = 56;

/**
 * A PersonRow and its `action`, a sibling that a screen reader can reach. The action moves below
 * the name where it would otherwise break the name's words.
 */
export function PersonActionRow({ action, ...rowProps }) {
  const isTextLarge = useIsTextLarge();
  const isNarrow = useIsNarrowLayout();
  const isNameLong = hasLongName(rowProps.person);

  if (isTextLarge || (isNarrow && isNameLong)) {
    return (
      <YStack paddingBottom={12}>
        <PersonRow trailing={null} {...rowProps} />
        <XStack paddingLeft={NAME_INSET}>{action}</XStack>
      </YStack>
    );
  }
  return (
    <XStack alignItems="center" gap={8}>
      <YStack flex={1}>
        <PersonRow trailing={null} {...rowProps} />
      </YStack>
      {action}
    </XStack>
  );
}
