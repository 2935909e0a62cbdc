import { screen } from "@testing-library/react-native";
import { WeeklyScheduleChart } from "../../src/components/offers/WeeklyScheduleChart";
import { PALETTES } from "../../src/theme/designTokens";
import { renderComponent } from "../support/renderComponent";

const SCHEDULES = [{ weekday: 5, startTime: "17:00", endTime: "22:00" }];
const LIVE_STYLE = { backgroundColor: PALETTES.light.live };

function renderBar(instant, chartProps) {
  renderComponent(
    <WeeklyScheduleChart schedules={SCHEDULES} now={new Date(instant)} {...chartProps} />
  );
  return screen.getByTestId("schedule-bar");
}

test("the bar that holds the current time has the live colour", () => {
  expect(renderBar("2027-01-15T20:00+01:00")).toHaveStyle(LIVE_STYLE);
});

test("today's bar loses the live colour when it has ended", () => {
  expect(renderBar("2027-01-15T22:00+01:00")).not.toHaveStyle(LIVE_STYLE);
});

test("no bar has the live colour when isLive is false", () => {
  expect(renderBar("2027-01-15T20:00+01:00", { isLive: false })).not.toHaveStyle(LIVE_STYLE);
});
