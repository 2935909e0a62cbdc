import { XStack, YStack } from "@tamagui/stacks";
import { BoundField } from "../../../components/forms/BoundFields";
import { DateTimeField } from "../../../components/forms/DateTimeField";
import { shiftEndDate } from "./eventFormValues";

export function EventTimeFields({ form, minimumDate, endHint }) {
  function changeStart(startsAt, onChange) {
    const endsAt = shiftEndDate(form.api.state.values, startsAt.date);
    form.api.setFieldValue("endsAt", endsAt);
    onChange(startsAt);
  }

  return (
    <>
      <BoundField form={form} name="startsAt" label="Starts">
        {({ onChange, ...field }) => (
          <WallClockInput
            {...field}
            name="Start"
            minimumDate={minimumDate}
            onChange={(startsAt) => changeStart(startsAt, onChange)}
          />
        )}
      </BoundField>
      <BoundField form={form} name="endsAt" label="Ends" hint={endHint}>
        {(field) => <WallClockInput {...field} name="End" minimumDate={minimumDate} />}
      </BoundField>
    </>
  );
}

function WallClockInput({ name, value, isInvalid, minimumDate, onChange }) {
  return (
    <XStack flexWrap="wrap" gap={8}>
      <YStack flexGrow={1}>
        <DateTimeField
          label={`${name} date`}
          mode="date"
          value={value.date}
          minimumDate={minimumDate}
          isInvalid={isInvalid}
          onChange={(date) => onChange({ ...value, date })}
        />
      </YStack>
      <DateTimeField
        label={`${name} time`}
        mode="time"
        value={value.time}
        isInvalid={isInvalid}
        onChange={(time) => onChange({ ...value, time })}
      />
    </XStack>
  );
}
