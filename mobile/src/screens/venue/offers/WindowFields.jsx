import { END_OF_DAY, START_OF_DAY } from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { useWindowDimensions } from "react-native";
import { AppText } from "../../../components/base/AppText";
import { IconButton } from "../../../components/base/IconButton";
import { DateTimeField } from "../../../components/forms/DateTimeField";
import { FormField } from "../../../components/forms/FormField";

const MIN_FIELD_WIDTH = 100;

/** The start and end of one `window`. `label` names it for screen readers. */
export function WindowFields({ label, window, errorMessage, onChange, onRemove }) {
  const { startTime } = window;
  // A time picker has no 24:00.
  const endTime = window.endTime === END_OF_DAY ? START_OF_DAY : window.endTime;
  const isOvernight = endTime < startTime && endTime !== START_OF_DAY;
  const isInvalid = Boolean(errorMessage);

  return (
    <FormField errorMessage={errorMessage} hint={isOvernight && "Ends next day"}>
      <XStack flexWrap="wrap" alignItems="center" gap={6}>
        <TimeField
          label={`${label} from`}
          value={startTime}
          onChange={(time) => onChange({ startTime: time })}
          isInvalid={isInvalid}
        />
        <AppText aria-hidden color="foregroundMuted">
          –
        </AppText>
        <TimeField
          label={`${label} until`}
          value={endTime}
          onChange={(time) => onChange({ endTime: time })}
          isInvalid={isInvalid}
        />
        <IconButton icon={X} variant="bare" label={`Remove ${label} hours`} onPress={onRemove} />
      </XStack>
    </FormField>
  );
}

// With large text the minimum width moves the second field to a line of its own.
function TimeField(fieldProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <YStack flex={1} minWidth={MIN_FIELD_WIDTH * fontScale}>
      <DateTimeField mode="time" {...fieldProps} />
    </YStack>
  );
}
