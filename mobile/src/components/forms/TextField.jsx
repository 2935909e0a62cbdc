import { useRef, useState } from "react";
import { Platform, StyleSheet, TextInput } from "react-native";
import { FONT_FAMILIES } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "../base/Icon";
import { InputFrame } from "./InputFrame";
import { useRegisteredInput } from "./useRegisteredInput";

// iOS never relabels the Done button above a number pad.
const NUMBER_PAD_MODES = ["numeric", "decimal"];

/**
 * A text input in its outline. `label` names it for screen readers; other props go to TextInput.
 * Return moves to the input below, so a given return key and `onSubmitEditing` apply to the last.
 */
export function TextField({
  ref,
  label,
  icon,
  trailing,
  isInvalid,
  frameProps,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const ownRef = useRef(null);
  const inputRef = ref ?? ownRef;
  const { nextInputRef, revealInput } = useRegisteredInput(inputRef);
  const canMoveOnReturn = !inputProps.multiline && !NUMBER_PAD_MODES.includes(inputProps.inputMode);
  const nextKeyProps = nextInputRef &&
    canMoveOnReturn && {
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => nextInputRef.current?.focus()
    };

  function handleFocus(event) {
    setIsFocused(true);
    revealInput();
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid} {...frameProps}>
      {icon && <Icon icon={icon} color="foregroundMuted" />}
      <TextInput
        ref={inputRef}
        aria-label={label}
        returnKeyType={inputProps.multiline ? undefined : "done"}
        placeholderTextColor={palette.foregroundMuted}
        cursorColor={palette.primary}
        // iOS tints its cursor by this prop; Android would paint an opaque selection with it.
        selectionColor={Platform.OS === "ios" ? palette.primary : undefined}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: palette.foreground },
          style
        ]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
        {...nextKeyProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONT_FAMILIES.body,
    fontSize: 16
  },
  multiline: { minHeight: 96, paddingTop: 12, textAlignVertical: "top" }
});
