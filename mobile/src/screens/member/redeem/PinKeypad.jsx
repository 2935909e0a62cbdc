import { XStack, YStack } from "@tamagui/stacks";
import Delete from "lucide-react-native/icons/delete";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { PressableArea } from "../../../components/base/PressableArea";
import { MAX_DISPLAY_FONT_SCALE } from "../../../theme/designTokens";
import { useConfirmMetrics } from "./useConfirmMetrics";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"]
];
const KEY_STYLE = { flex: 1 };
const DIGIT_STYLE = { fontSize: 26, lineHeight: 32 };

/**
 * An in-app keypad: the system keyboard would enlarge each typed digit and could remember it.
 * `submitKey`, if given, takes the last cell.
 */
export function PinKeypad({ isDisabled, submitKey, onDigit, onDelete }) {
  const { isCompact, keyHeight } = useConfirmMetrics();
  const gap = isCompact ? 4 : 8;
  const renderDigit = (digit) => (
    <Key
      key={digit}
      label={digit}
      backgroundColor="surface"
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
    >
      <AppText
        variant="subhead"
        isTabular
        maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        style={DIGIT_STYLE}
      >
        {digit}
      </AppText>
    </Key>
  );
  const deleteKey = (
    <Key label="Delete the last digit" isDisabled={isDisabled} onPress={onDelete}>
      <Icon icon={Delete} size={24} />
    </Key>
  );

  return (
    <YStack gap={gap}>
      {DIGIT_ROWS.map((digits) => (
        <XStack key={digits[0]} height={keyHeight} gap={gap}>
          {digits.map(renderDigit)}
        </XStack>
      ))}
      <XStack height={keyHeight} gap={gap}>
        {submitKey ? deleteKey : <YStack flexGrow={1} flexBasis={0} />}
        {renderDigit("0")}
        <YStack flexGrow={1} flexBasis={0}>
          {submitKey ?? deleteKey}
        </YStack>
      </XStack>
    </YStack>
  );
}

function Key({ label, isDisabled, onPress, ...stackProps }) {
  return (
    <PressableArea aria-label={label} disabled={isDisabled} onPress={onPress} style={KEY_STYLE}>
      <YStack
        flexGrow={1}
        alignItems="center"
        justifyContent="center"
        borderRadius="panel"
        opacity={isDisabled ? 0.4 : 1}
        {...stackProps}
      />
    </PressableArea>
  );
}
