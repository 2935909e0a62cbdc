import { formatCalendarDate } from "@fyraften/domain";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Keyboard } from "react-native";
import { AppText } from "../base/AppText";
import { Icon } from "../base/Icon";
import { PressableArea } from "../base/PressableArea";
import { DateTimePrompt } from "./DateTimePrompt";
import { InputFrame } from "./InputFrame";

/** Opens the platform's picker. `value` is YYYY-MM-DD for the `mode` "date", HH:mm for "time". */
export function DateTimeField({
  label,
  mode,
  value,
  placeholder = "Choose",
  isInvalid,
  flex,
  ...pickerProps
}) {
  const [isOpen, setIsOpen] = useState(false);
  const text = value && mode === "date" ? formatCalendarDate(value, "EEE d MMM yyyy") : value;

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <PressableArea
        aria-label={`${label}, ${text || placeholder}`}
        style={{ flex }}
        onPress={openPicker}
      >
        <InputFrame isFocused={isOpen} isInvalid={isInvalid} gap={8} paddingHorizontal={12}>
          <Icon icon={mode === "date" ? Calendar : Clock} size={18} color="foregroundMuted" />
          <AppText color={text ? "foreground" : "foregroundMuted"} isTabular>
            {text || placeholder}
          </AppText>
        </InputFrame>
      </PressableArea>
      {isOpen && (
        <DateTimePrompt
          label={label}
          mode={mode}
          value={value}
          onClose={() => setIsOpen(false)}
          {...pickerProps}
        />
      )}
    </>
  );
}
