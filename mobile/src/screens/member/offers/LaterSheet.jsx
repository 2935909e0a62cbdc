import { formatCopenhagenTime, getCopenhagenDate, listLaterDays } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import { useState } from "react";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { ChipRow } from "../../../components/base/ChipRow";
import { FilterChip } from "../../../components/base/FilterChip";
import { useIsNarrowLayout } from "../../../components/layout/useIsNarrowLayout";
import { formatWeekdayAndTime } from "../../../utils/offerTexts";
import { formatRelativeDate } from "../../../utils/textFormats";

const FOUR_COLUMN_STYLE = { minWidth: "23%" };
const THREE_COLUMN_STYLE = { minWidth: "31.4%" };

/** Chooses an hour of the coming week. `value` is an instant or null. It shows while mounted. */
export function LaterSheet({ value, now, onChange, onClose }) {
  const hourButtonStyle = useIsNarrowLayout() ? THREE_COLUMN_STYLE : FOUR_COLUMN_STYLE;
  const days = listLaterDays(now);
  const isChosen = (instant) => instant.getTime() === value?.getTime();
  const [selectedDate, setSelectedDate] = useState(
    () => days.find(({ instants }) => instants.some(isChosen))?.date
  );
  const selectedDay = days.find(({ date }) => date === selectedDate) ?? days[0];

  function chooseInstant(instant) {
    onChange(instant);
    onClose();
  }

  return (
    <BottomSheet
      isOpen
      title="When are you off?"
      onClose={onClose}
      footer={
        value && (
          <ActionButton label="Any time" variant="quiet" onPress={() => chooseInstant(null)} />
        )
      }
    >
      <ChipRow>
        {days.map(({ date }) => (
          <FilterChip
            key={date}
            role="radio"
            label={
              date < getCopenhagenDate(now) ? "Tonight" : formatRelativeDate(date, now, "EEE d")
            }
            isSelected={date === selectedDay.date}
            onPress={() => setSelectedDate(date)}
          />
        ))}
      </ChipRow>
      <AppText color="foregroundMuted">Pick a time to see what's on then.</AppText>
      <XStack flexWrap="wrap" gap={8}>
        {selectedDay.instants.map((instant) => (
          <ActionButton
            key={instant.getTime()}
            role="radio"
            aria-checked={isChosen(instant)}
            aria-label={formatWeekdayAndTime(instant)}
            label={formatCopenhagenTime(instant)}
            variant={isChosen(instant) ? "primary" : "quiet"}
            isCompact
            style={hourButtonStyle}
            onPress={() => chooseInstant(instant)}
          />
        ))}
      </XStack>
    </BottomSheet>
  );
}
