import { XStack, YStack } from "@tamagui/stacks";
import Delete from "lucide-react-native/icons/delete";
import { AppText } from "../../../components/base/AppText";
import { Icon } from "../../../components/base/Icon";
import { PressableArea } from "../../../components/base/PressableArea";
import { MAX_DISPLAY_FONT_SCALE, SIZES } from "../../../theme/designTokens";

const DIGIT_ROWS = [
  ["1", "2", "3"],
  ["4", "5", "6"],
  ["7", "8", "9"]
];
const MAX_KEY_HEIGHT = 64;
const KEY_STYLE = { flex: 1 };
const DIGIT_STYLE = { fontSize: 26, lineHeight: 32 };

/** An in-app keypad: the system keyboard would enlarge each typed digit and could remember it. */
export function PinKeypad({ gap, isDisabled, onDigit, onDelete }) {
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

  return (
    <YStack flexGrow={1} gap={gap} opacity={isDisabled ? 0.4 : 1}>
      {DIGIT_ROWS.map((digits) => (
        <KeyRow key={digits[0]} gap={gap}>
          {digits.map(renderDigit)}
        </KeyRow>
      ))}
      <KeyRow gap={gap}>
        <YStack flexGrow={1} flexBasis={0} />
        {renderDigit("0")}
        <Key label="Delete the last digit" isDisabled={isDisabled} onPress={onDelete}>
          <Icon icon={Delete} size={24} />
        </Key>
      </KeyRow>
    </YStack>
  );
}

function KeyRow(stackProps) {
  return (
    <XStack flexGrow={1} minHeight={SIZES.touchTarget} maxHeight={MAX_KEY_HEIGHT} {...stackProps} />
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
        {...stackProps}
      />
    </PressableArea>
  );
}
