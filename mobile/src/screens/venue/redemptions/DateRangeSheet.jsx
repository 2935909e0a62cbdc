import {
  dateRangeSchema,
  getPreviousMonthRange,
  getPreviousYearRange,
  getYearToDateRange
} from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { FilterChip } from "../../../components/base/FilterChip";
import { BoundField, SubmitButton } from "../../../components/forms/BoundFields";
import { DateTimeField } from "../../../components/forms/DateTimeField";
import { useSchemaForm } from "../../../hooks/useSchemaForm";

const SHORTCUTS = {
  "Last month": getPreviousMonthRange,
  "This year": getYearToDateRange,
  "Last year": getPreviousYearRange
};
const FIELD_LABELS = { fromDate: "First day", toDate: "Last day" };

/** Asks for a date range of at most a year. It shows while it is mounted. */
export function DateRangeSheet({ initialRange, today, onConfirm, onClose }) {
  const form = useSchemaForm({
    schema: dateRangeSchema,
    defaultValues: initialRange,
    onSubmit: onConfirm
  });

  return (
    <BottomSheet
      isOpen
      title="Choose dates"
      onClose={onClose}
      footer={<SubmitButton form={form} label="Show these dates" />}
    >
      <XStack flexWrap="wrap" gap={8}>
        {Object.entries(SHORTCUTS).map(([label, getRange]) => (
          <FilterChip
            key={label}
            role="radio"
            label={label}
            isSelected={JSON.stringify(getRange(today)) === JSON.stringify(initialRange)}
            onPress={() => onConfirm(getRange(today))}
          />
        ))}
      </XStack>
      {Object.entries(FIELD_LABELS).map(([name, label]) => (
        <BoundField key={name} form={form} name={name} label={label}>
          {(field) => <DateTimeField mode="date" label={label} maximumDate={today} {...field} />}
        </BoundField>
      ))}
    </BottomSheet>
  );
}
