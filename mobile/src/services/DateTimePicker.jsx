import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { Platform } from "react-native";

/** Android opens the picker as a dialog of its own; iOS draws it inline, inside a sheet. */
export const isPickerDialog = Platform.OS === "android";

/** `value` is wall-clock text: YYYY-MM-DD when `mode` is "date", and HH:mm when it is "time". */
export function DateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accentColor,
  onChange,
  onDismiss
}) {
  const isDate = mode === "date";
  const iosDisplay = isDate ? "inline" : "spinner";

  return (
    <NativeDateTimePicker
      mode={mode}
      display={isPickerDialog ? "default" : iosDisplay}
      value={isDate ? parseLocalDate(value) : new Date(`2000-01-01T${value}:00`)}
      minimumDate={minimumDate && parseLocalDate(minimumDate)}
      maximumDate={maximumDate && parseLocalDate(maximumDate)}
      accentColor={accentColor}
      locale="en-GB"
      is24Hour
      firstDayOfWeek={1}
      onValueChange={(_event, date) => onChange(format(date, isDate ? "yyyy-MM-dd" : "HH:mm"))}
      onDismiss={onDismiss}
    />
  );
}

function parseLocalDate(date) {
  return new Date(`${date}T12:00:00`);
}
