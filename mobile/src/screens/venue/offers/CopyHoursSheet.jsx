import { WEEKDAY_LABELS, WEEKDAYS_FROM_MONDAY } from "@fyraften/domain";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { ChipGroup } from "../../../components/forms/ChipGroup";
import { formatCount } from "../../../utils/textFormats";

/** Asks which weekdays get the hours of `sourceWeekday`. It shows while it is mounted. */
export function CopyHoursSheet({ sourceWeekday, onConfirm, onClose }) {
  const [targetWeekdays, setTargetWeekdays] = useState([]);
  const otherWeekdays = WEEKDAYS_FROM_MONDAY.filter((weekday) => weekday !== sourceWeekday);
  const dayCount = targetWeekdays.length;

  return (
    <BottomSheet
      isOpen
      title={`Copy ${WEEKDAY_LABELS[sourceWeekday]}'s hours`}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            label={dayCount > 0 ? `Copy to ${formatCount(dayCount, "day")}` : "Choose days"}
            isDisabled={dayCount === 0}
            onPress={() => onConfirm(targetWeekdays)}
          />
          <ActionButton
            label="Copy to every day"
            variant="quiet"
            onPress={() => onConfirm(otherWeekdays)}
          />
        </>
      }
    >
      <AppText color="foregroundMuted">They replace the hours of the days you choose.</AppText>
      <ChipGroup
        options={otherWeekdays}
        labels={WEEKDAY_LABELS}
        value={targetWeekdays}
        onChange={setTargetWeekdays}
      />
    </BottomSheet>
  );
}
