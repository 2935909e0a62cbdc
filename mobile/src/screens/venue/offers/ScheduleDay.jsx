import {
  addWindow,
  changeWindow,
  getWindowError,
  isAllDayWindow,
  MAX_WINDOWS_PER_DAY,
  removeWindow,
  setAllDay,
  WEEKDAY_LABELS
} from "@fyraften/domain";
import { XStack, YStack } from "@tamagui/stacks";
import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { FilterChip } from "../../../components/base/FilterChip";
import { IconButton } from "../../../components/base/IconButton";
import { FormField } from "../../../components/forms/FormField";
import { SIZES } from "../../../theme/designTokens";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";
import { WindowFields } from "./WindowFields";

/** Edits the windows of one `weekday`. `onChange` gets the whole week's schedules. */
export function ScheduleDay({ weekday, schedules, onChange, onCopy }) {
  const dayLabel = WEEKDAY_LABELS[weekday];
  const windows = schedules.filter((window) => window.weekday === weekday);
  const isAllDay = windows.length === 1 && isAllDayWindow(windows[0]);
  const addProps = {
    icon: Plus,
    "aria-label": `Add hours on ${dayLabel}`,
    onPress: () => onChange(addWindow(schedules, weekday))
  };
  const allDayChip = (
    <FilterChip
      label="All day"
      aria-label={`${dayLabel} all day`}
      isSelected={isAllDay}
      onPress={() => onChange(setAllDay(schedules, weekday, !isAllDay))}
    />
  );

  return (
    <YStack
      gap={8}
      paddingVertical={10}
      borderBottomWidth={SIZES.divider}
      borderColor="borderSubtle"
    >
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" rowGap={4}>
        <AppText variant="subhead" color={windows.length > 0 ? "foreground" : "foregroundMuted"}>
          {dayLabel}
        </AppText>
        {windows.length === 0 ? (
          <ActionButton isCompact variant="quiet" label="Add hours" {...addProps} />
        ) : (
          <XStack alignItems="center" gap={6} marginLeft="auto">
            {allDayChip}
            <IconButton icon={Copy} label={`Copy ${dayLabel} to other days`} onPress={onCopy} />
            {isAllDay ? (
              <IconButton
                icon={X}
                label={`Remove ${dayLabel} hours`}
                onPress={() => onChange(removeWindow(schedules, windows[0]))}
              />
            ) : (
              <IconButton isDisabled={windows.length >= MAX_WINDOWS_PER_DAY} {...addProps} />
            )}
          </XStack>
        )}
      </XStack>
      {isAllDay ? (
        <AllDayError errorMessage={formatWindowError(windows[0], schedules)} />
      ) : (
        windows.map((window, index) => (
          <WindowFields
            key={index}
            label={index === 0 ? dayLabel : `${dayLabel} ${index + 1}`}
            window={window}
            errorMessage={formatWindowError(window, schedules)}
            onChange={(changes) => onChange(changeWindow(schedules, window, changes))}
            onRemove={() => onChange(removeWindow(schedules, window))}
          />
        ))
      )}
    </YStack>
  );
}

function formatWindowError(window, schedules) {
  const message = getWindowError(window, schedules);
  return message && preventLineBreaks(message);
}

function AllDayError({ errorMessage }) {
  return errorMessage && <FormField errorMessage={errorMessage} />;
}
