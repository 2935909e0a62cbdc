import { getLastDaysRange, getMonthToDateRange } from "@fyraften/domain";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { ChipRow } from "../../../components/base/ChipRow";
import { FilterChip } from "../../../components/base/FilterChip";
import { DateRangeSheet } from "./DateRangeSheet";

export const RANGE_PRESETS = {
  today: { label: "Today", getRange: (today) => getLastDaysRange(today, 1) },
  week: { label: "7 days", getRange: (today) => getLastDaysRange(today, 7) },
  month: { label: "Month", getRange: getMonthToDateRange }
};

/** `onChange` gets `{ presetName }`, a key of RANGE_PRESETS, or `{ customRange }`. */
export function RangeChips({ presetName, range, today, onChange }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectCustomRange(customRange) {
    setIsSheetOpen(false);
    onChange({ customRange });
  }

  return (
    <>
      <ChipRow>
        {Object.entries(RANGE_PRESETS).map(([name, { label }]) => (
          <FilterChip
            key={name}
            role="radio"
            label={label}
            isSelected={name === presetName}
            onPress={() => onChange({ presetName: name })}
          />
        ))}
        <FilterChip
          role="radio"
          label="Dates"
          icon={CalendarDays}
          isSelected={!presetName}
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipRow>
      {isSheetOpen && (
        <DateRangeSheet
          initialRange={range}
          today={today}
          onConfirm={selectCustomRange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
