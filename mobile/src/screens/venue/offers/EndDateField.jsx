import { getCopenhagenDate } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { IconButton } from "../../../components/base/IconButton";
import { BoundField } from "../../../components/forms/BoundFields";
import { DateTimeField } from "../../../components/forms/DateTimeField";

export function EndDateField({ form, now }) {
  return (
    <BoundField
      form={form}
      name="endDate"
      label="Last day (optional)"
      hint="Hours that start on the last day run to their end."
    >
      {(field) => (
        <XStack alignItems="center" gap={8}>
          <DateTimeField
            mode="date"
            label="Last day"
            placeholder="No end date"
            minimumDate={getCopenhagenDate(now)}
            flex={1}
            {...field}
          />
          {Boolean(field.value) && (
            <IconButton icon={X} label="Remove the last day" onPress={() => field.onChange(null)} />
          )}
        </XStack>
      )}
    </BoundField>
  );
}
