import { formatCalendarDate, getCopenhagenDate } from "@fyraften/domain";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { Keyboard } from "react-native";
import { usePalette } from "../../theme/usePalette";
import { ActionButton } from "../base/ActionButton";
import { AppText } from "../base/AppText";
import { BottomSheet } from "../base/BottomSheet";
import { useDevice } from "../base/DeviceContext";
import { Icon } from "../base/Icon";
import { PressableArea } from "../base/PressableArea";
import { InputFrame } from "./InputFrame";

const DEFAULT_TIME = "18:00";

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

/** The open picker, for a control of another shape. It shows while it is mounted. */
export function DateTimePrompt({
  label,
  mode,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose
}) {
  const { clock, dateTimePicker } = useDevice();
  const { Picker, isDialog } = dateTimePicker;
  const defaultValue = mode === "date" ? getCopenhagenDate(clock.getNow()) : DEFAULT_TIME;
  const [draftValue, setDraftValue] = useState(
    clampDate(value || defaultValue, minimumDate, maximumDate)
  );
  const pickerProps = {
    label,
    mode,
    minimumDate,
    maximumDate,
    value: draftValue,
    accentColor: usePalette().primary
  };

  function confirmValue(confirmedValue) {
    onClose();
    onChange(confirmedValue);
  }

  if (isDialog) return <Picker {...pickerProps} onChange={confirmValue} onDismiss={onClose} />;
  return (
    <BottomSheet
      isOpen
      title={label}
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={() => confirmValue(draftValue)} />}
    >
      <Picker {...pickerProps} onChange={setDraftValue} />
    </BottomSheet>
  );
}

// The iOS picker shows the nearest allowed date without reporting it, so Done must save that date.
function clampDate(date, minimumDate = date, maximumDate = date) {
  if (date < minimumDate) return minimumDate;
  return date > maximumDate ? maximumDate : date;
}
