import * as Location from "expo-location";
import { location } from "../../src/services/location";
import { REQUEST_TIMEOUT_MS } from "../../src/utils/applyTimeout";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn()
}));

beforeEach(() => {
  jest.clearAllMocks();
  Location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 55.6798, longitude: 12.5906, accuracy: 35 }
  });
});
afterEach(() => jest.useRealTimers());

test("reading the permission shows no prompt", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: Location.PermissionStatus.UNDETERMINED
  });

  expect(await location.getPermission()).toBe("undetermined");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("requesting the permission resolves to the answer", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    status: Location.PermissionStatus.DENIED
  });

  expect(await location.requestPermission()).toBe("denied");
});

test("a fix is reduced to its latitude and longitude", async () => {
  expect(await location.getPosition()).toEqual({ lat: 55.6798, lng: 12.5906 });
});

test("a position that nobody asked for opens no settings dialog", async () => {
  await location.getPosition();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false
  });
});

test("a precise position asks for high accuracy", async () => {
  await location.getPosition({ canPrompt: true, isPrecise: true });

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: true
  });
});

test("a fix that never arrives ends in a timeout", async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = location.getPosition();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(position).rejects.toMatchObject({ reason: "timeout" });
});
