import * as v from "valibot";
import { END_OF_DAY } from "../schedules/scheduleWindows.js";
import { parseTimeOfDay } from "./parseTimeOfDay.js";
import { getWindowError } from "./windowErrors.js";

export const MAX_WINDOWS_PER_DAY = 6;
const MAX_WINDOW_COUNT = 7 * MAX_WINDOWS_PER_DAY;
const TIME_MESSAGE = "Enter a time, like 22:00.";
const WEEKDAY_MESSAGE = "Choose a day of the week.";

const timeSchema = v.pipe(
  v.string(TIME_MESSAGE),
  v.transform(parseTimeOfDay),
  v.string(TIME_MESSAGE)
);

const windowSchema = v.object({
  weekday: v.picklist([0, 1, 2, 3, 4, 5, 6], WEEKDAY_MESSAGE),
  startTime: v.pipe(timeSchema, v.notValue(END_OF_DAY, "Start at 00:00 on the next day instead.")),
  endTime: timeSchema
});

export const schedulesSchema = v.pipe(
  v.array(windowSchema, "Choose when the offer runs."),
  v.maxLength(MAX_WINDOW_COUNT, `Use at most ${MAX_WINDOW_COUNT} sets of hours.`),
  v.rawCheck(({ dataset, addIssue }) => {
    if (dataset.issues) return;
    const windows = dataset.value;
    const message = windows.map((window) => getWindowError(window, windows)).find(Boolean);
    if (message) addIssue({ message });
  })
);
