export function WeeklyScheduleChart() {
  return null;
}
