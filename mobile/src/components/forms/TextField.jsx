import { useContext, useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { FONT_FAMILIES } from "../../theme/designTokens";
import { usePalette } from "../../theme/usePalette";
import { Icon } from "../base/Icon";
import { InputFocusContext } from "../base/InputScrollView";
import { InputFrame } from "./InputFrame";

/** A text input in its outline. `label` names it for screen readers; other props go to TextInput. */
export function TextField({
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
  const reportFocus = useContext(InputFocusContext);

  function handleFocus(event) {
    setIsFocused(true);
    reportFocus?.(event.target);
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
        aria-label={label}
        placeholderTextColor={palette.foregroundMuted}
        cursorColor={palette.primary}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: palette.foreground },
          style
        ]}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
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
