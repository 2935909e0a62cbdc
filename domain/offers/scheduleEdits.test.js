import assert from "node:assert/strict";
import { test } from "node:test";
import { addWindow, copyWindows, setAllDay } from "./scheduleEdits.js";

const MONDAY_EVENING = { weekday: 1, startTime: "17:00", endTime: "22:00" };
const TUESDAY_LUNCH = { weekday: 2, startTime: "11:00", endTime: "15:00" };

test("an added window takes hours that are still free", () => {
  const [, addedWindow] = addWindow([MONDAY_EVENING], 1);

  assert.deepEqual(addedWindow, { weekday: 1, startTime: "22:00", endTime: "02:00" });
});

test("all day replaces only that day's windows", () => {
  assert.deepEqual(setAllDay([MONDAY_EVENING, TUESDAY_LUNCH], 1, true), [
    TUESDAY_LUNCH,
    { weekday: 1, startTime: "00:00", endTime: "24:00" }
  ]);
});

test("turning all day off leaves ordinary hours to edit", () => {
  assert.deepEqual(setAllDay(setAllDay([], 1, true), 1, false), [MONDAY_EVENING]);
});

test("copying replaces the windows of the target days", () => {
  assert.deepEqual(copyWindows([MONDAY_EVENING, TUESDAY_LUNCH], 1, [2, 0]), [
    MONDAY_EVENING,
    { ...MONDAY_EVENING, weekday: 2 },
    { ...MONDAY_EVENING, weekday: 0 }
  ]);
});
