import { copyWindows, getWindowError, isEmptyWindow, WEEKDAYS_FROM_MONDAY } from "@fyraften/domain";
import { YStack } from "@tamagui/stacks";
import { useState } from "react";
import { ContentCard } from "../../../components/base/ContentCard";
import { FormField } from "../../../components/forms/FormField";
import { WeeklyScheduleChart } from "../../../components/offers/WeeklyScheduleChart";
import { CopyHoursSheet } from "./CopyHoursSheet";
import { ScheduleDay } from "./ScheduleDay";

/** Binds the schedule editor to `form`. Not a BoundField: each window shows its own error. */
export function ScheduleField({ form, now }) {
  const { field: refusedField, fieldMessage } = form.failure?.details ?? {};
  const refusalMessage = refusedField === "schedules" ? fieldMessage : undefined;

  return (
    <form.api.Field name="schedules">
      {(field) => (
        <ScheduleEditor
          schedules={field.state.value}
          errorMessage={field.state.meta.errors[0]?.message ?? refusalMessage}
          now={now}
          onChange={field.handleChange}
        />
      )}
    </form.api.Field>
  );
}

function ScheduleEditor({ schedules, errorMessage, now, onChange }) {
  const [sourceWeekday, setSourceWeekday] = useState(null);
  const hasWindowError = schedules.some((window) => getWindowError(window, schedules));

  function copyToWeekdays(targetWeekdays) {
    onChange(copyWindows(schedules, sourceWeekday, targetWeekdays));
    setSourceWeekday(null);
  }

  return (
    <YStack gap={8}>
      <ContentCard>
        <WeeklyScheduleChart
          schedules={schedules.filter((window) => !isEmptyWindow(window))}
          now={now}
        />
      </ContentCard>
      {Boolean(errorMessage) && !hasWindowError && <FormField errorMessage={errorMessage} />}
      <YStack>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <ScheduleDay
            key={weekday}
            weekday={weekday}
            schedules={schedules}
            onChange={onChange}
            onCopy={() => setSourceWeekday(weekday)}
          />
        ))}
      </YStack>
      {sourceWeekday !== null && (
        <CopyHoursSheet
          sourceWeekday={sourceWeekday}
          onConfirm={copyToWeekdays}
          onClose={() => setSourceWeekday(null)}
        />
      )}
    </YStack>
  );
}
