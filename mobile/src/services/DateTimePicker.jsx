import NativeDateTimePicker, {
  DateTimePickerAndroid
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { useEffect, useEffectEvent } from "react";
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
  const options = {
    mode,
    value: isDate ? parseLocalDate(value) : new Date(`2000-01-01T${value}:00`),
    minimumDate: minimumDate && parseLocalDate(minimumDate),
    maximumDate: maximumDate && parseLocalDate(maximumDate),
    onValueChange: (_event, date) => onChange(format(date, isDate ? "yyyy-MM-dd" : "HH:mm")),
    onDismiss
  };

  if (isPickerDialog) return <AndroidDialog {...options} />;
  return (
    <NativeDateTimePicker
      {...options}
      display={isDate ? "inline" : "spinner"}
      accentColor={accentColor}
      locale="en-GB"
    />
  );
}

// The library's component reopens the dialog on each render, which resets the selection in it.
function AndroidDialog({ mode, onValueChange, onDismiss, ...options }) {
  const handleValueChange = useEffectEvent(onValueChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const getOptions = useEffectEvent(() => options);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss()
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function parseLocalDate(date) {
  return new Date(`${date}T12:00:00`);
}
