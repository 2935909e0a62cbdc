import { END_OF_DAY, START_OF_DAY } from "@fyraften/domain";
import { XStack } from "@tamagui/stacks";
import X from "lucide-react-native/icons/x";
import { AppText } from "../../../components/base/AppText";
import { IconButton } from "../../../components/base/IconButton";
import { useIsTextLarge } from "../../../components/base/useIsTextLarge";
import { DateTimeField } from "../../../components/forms/DateTimeField";
import { FormField } from "../../../components/forms/FormField";

/** The start and end of one `window`. `label` names it for screen readers. */
export function WindowFields({ label, window, errorMessage, onChange, onRemove }) {
  const { startTime } = window;
  // A time picker has no 24:00.
  const endTime = window.endTime === END_OF_DAY ? START_OF_DAY : window.endTime;
  const isOvernight = endTime < startTime && endTime !== START_OF_DAY;
  const isStacked = useIsTextLarge();
  const fieldProps = {
    mode: "time",
    flex: isStacked ? undefined : 1,
    isInvalid: Boolean(errorMessage)
  };

  return (
    <FormField errorMessage={errorMessage} hint={isOvernight && "Ends next day"}>
      <XStack alignItems="center" gap={6}>
        <XStack
          flex={1}
          flexDirection={isStacked ? "column" : "row"}
          alignItems={isStacked ? "stretch" : "center"}
          gap={6}
        >
          <DateTimeField
            label={`${label} from`}
            value={startTime}
            onChange={(time) => onChange({ startTime: time })}
            {...fieldProps}
          />
          <AppText aria-hidden color="foregroundMuted">
            {isStacked ? "until" : "–"}
          </AppText>
          <DateTimeField
            label={`${label} until`}
            value={endTime}
            onChange={(time) => onChange({ endTime: time })}
            {...fieldProps}
          />
        </XStack>
        <IconButton icon={X} variant="bare" label={`Remove ${label} hours`} onPress={onRemove} />
      </XStack>
    </FormField>
  );
}
