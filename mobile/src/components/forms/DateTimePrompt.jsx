import { getCopenhagenDate } from "@fyraften/domain";
import { useState } from "react";
import { usePalette } from "../../theme/usePalette";
import { ActionButton } from "../base/ActionButton";
import { BottomSheet } from "../base/BottomSheet";
import { useDevice } from "../base/DeviceContext";

const DEFAULT_TIME = "18:00";

/** The platform's picker, as a dialog or in a sheet. It shows while it is mounted. */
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
