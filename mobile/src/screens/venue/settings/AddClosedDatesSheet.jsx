import { MAX_CLOSED_DATE_LEAD_DAYS, addCalendarDays, setClosedDatesSchema } from "@fyraften/domain";
import { toast } from "@tamagui/toast";
import { BottomSheet } from "../../../components/base/BottomSheet";
import { BoundField, SubmitButton } from "../../../components/forms/BoundFields";
import { DateTimeField } from "../../../components/forms/DateTimeField";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useCallable } from "../../../state/queries/useCallable";

export function AddClosedDatesSheet({ venueId, firstDate, onClose }) {
  const setClosedDates = useCallable("setClosedDates", {
    onSuccess() {
      toast("Closed dates saved");
      onClose();
    }
  });
  const form = useSchemaForm({
    schema: setClosedDatesSchema,
    defaultValues: { venueId, fromDate: "", toDate: "", isClosed: true },
    onSubmit: setClosedDates.mutateAsync
  });
  const pickerProps = {
    mode: "date",
    minimumDate: firstDate,
    maximumDate: addCalendarDays(firstDate, MAX_CLOSED_DATE_LEAD_DAYS)
  };

  function changeFromDate(fromDate) {
    if (form.api.getFieldValue("toDate") < fromDate) form.api.setFieldValue("toDate", fromDate);
    form.api.setFieldValue("fromDate", fromDate);
  }

  return (
    <BottomSheet
      isOpen
      title="Add closed dates"
      hasUnsavedChanges={form.hasChanges}
      isSubmitting={form.isSubmitting}
      onClose={onClose}
      footer={<SubmitButton form={form} label="Save" />}
    >
      <BoundField form={form} name="fromDate" label="First day">
        {(controlProps) => (
          <DateTimeField
            label="First day"
            {...pickerProps}
            {...controlProps}
            onChange={changeFromDate}
          />
        )}
      </BoundField>
      <BoundField
        form={form}
        name="toDate"
        label="Last day"
        hint="The same day, for a single closure."
      >
        {(controlProps) => <DateTimeField label="Last day" {...pickerProps} {...controlProps} />}
      </BoundField>
    </BottomSheet>
  );
}
