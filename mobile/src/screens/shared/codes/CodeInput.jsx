import { CODE_LENGTH, extractCode } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import { useState } from "react";
import { StyleSheet, TextInput } from "react-native";
import { AppText } from "../../../components/base/AppText";
import { InputFrame } from "../../../components/forms/InputFrame";

/** Six boxes under one real input, so that paste, autofill and screen readers work as usual. */
export function CodeInput({ value, onChange, isInvalid }) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused && !isInvalid ? value.length : null;

  // A paste or an autofill is appended to the digits already typed, and must replace them.
  function handleChangeText(text) {
    const appendedCode = text.startsWith(value) ? extractCode(text.slice(value.length)) : "";
    onChange(appendedCode.length === CODE_LENGTH ? appendedCode : extractCode(text));
  }

  return (
    <YStack>
      <XStack aria-hidden gap={8}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <InputFrame
            key={index}
            isFocused={index === activeIndex}
            isInvalid={isInvalid}
            flex={1}
            minHeight={60}
            paddingHorizontal={0}
            justifyContent="center"
            backgroundColor={index === activeIndex ? "surfaceMuted" : "surface"}
          >
            <AppText variant="title" isTabular>
              {value[index]}
            </AppText>
          </InputFrame>
        ))}
      </XStack>
      <TextInput
        aria-label="6-digit code"
        value={value}
        autoFocus
        autoComplete="one-time-code"
        keyboardType="number-pad"
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={handleChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </YStack>
  );
}

// iOS sends no touches to a view with an opacity of 0.01 or less.
const styles = StyleSheet.create({ input: { opacity: 0.011, fontSize: 16 } });
