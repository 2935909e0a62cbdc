import { NavigationContext } from "@react-navigation/native";
import { act, render, screen } from "@testing-library/react-native";
import { LiveRing, LiveTime } from "../../src/screens/member/card/LiveClock";
import { ServicesContext } from "../../src/state/ServicesContext";
import { ThemeProvider } from "../../src/theme/ThemeProvider";
import { createTestDevice } from "../support/createTestDevice";

const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

afterEach(() => jest.useRealTimers());

test("a clock second changes the time and does not render the photo", async () => {
  jest.useFakeTimers();
  const device = createTestDevice();
  const Photo = jest.fn(() => null);
  device.clock.setNow("2027-01-15T22:41:41+01:00");
  render(
    <ServicesContext value={device}>
      <NavigationContext value={FOCUSED_NAVIGATION}>
        <ThemeProvider>
          <LiveTime />
          <LiveRing size={200}>
            <Photo />
          </LiveRing>
        </ThemeProvider>
      </NavigationContext>
    </ServicesContext>
  );
  await screen.findByText("22:41:41");
  Photo.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText("22:41:42")).toBeOnTheScreen();
  expect(Photo).not.toHaveBeenCalled();
});
