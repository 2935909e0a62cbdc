import { createLocationStandIn } from "@fyraften/dev/standIns/createLocationStandIn";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useState } from "react";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { PositionField } from "../../src/screens/shared/PositionField";
import { createTestDevice } from "../support/createTestDevice";
import { renderComponent } from "../support/renderComponent";

const NYHAVN = { lat: 55.6798, lng: 12.5906 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderField({ initialValue = null, location = createLocationStandIn() } = {}) {
  const field = { device: createTestDevice({ location }) };
  function TestField() {
    const [value, setValue] = useState(initialValue);
    field.value = value;
    return <PositionField value={value} onChange={setValue} />;
  }
  renderComponent(<TestField />, field.device);
  return field;
}

function runTimers() {
  return act(() => jest.advanceTimersByTimeAsync(2000));
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
  await runTimers();
}

async function typeCoordinates(text) {
  fireEvent.changeText(screen.getByLabelText("Coordinates"), text);
  await runTimers();
}

test("a pasted pair sets the position and stays as typed", async () => {
  const field = renderField();

  await typeCoordinates("55,6798 12,5906");

  expect(field.value).toEqual(NYHAVN);
  expect(screen.getByLabelText("Coordinates")).toHaveDisplayValue("55,6798 12,5906");
});

test.each([
  ["56.1567, 10.2108", "Those coordinates are outside Copenhagen."],
  ["Nyhavn 17", "Write coordinates like 55.6761, 12.5683."]
])("typing %s clears the position and says why", async (text, expectedMessage) => {
  const field = renderField({ initialValue: NYHAVN });

  await typeCoordinates(text);

  expect(field.value).toBeNull();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test("the phone's location replaces typed text", async () => {
  renderField({ location: createLocationStandIn({ position: NYHAVN }) });
  await typeCoordinates("Nyhavn");

  await pressButton("Use my location");

  expect(screen.getByLabelText("Coordinates")).toHaveDisplayValue("55.67980, 12.59060");
});

test("a location outside the city leaves the position alone", async () => {
  const location = createLocationStandIn({ position: { lat: 56.1567, lng: 10.2108 } });
  const field = renderField({ initialValue: NYHAVN, location });

  await pressButton("Use my location");

  expect(field.value).toEqual(NYHAVN);
  expect(screen.getByText(/^You're outside Copenhagen/)).toBeOnTheScreen();
});

test("a denied permission offers the phone's settings", async () => {
  const { device } = renderField({ location: createLocationStandIn({ answer: "denied" }) });
  await pressButton("Use my location");

  await pressButton("Settings");

  expect(device.linking.openSettings).toHaveBeenCalled();
});

test("a late fix does not replace coordinates that were typed meanwhile", async () => {
  let deliverFix;
  const fix = new Promise((resolve) => (deliverFix = resolve));
  const field = renderField({ location: { ...createLocationStandIn(), getPosition: () => fix } });
  await pressButton("Use my location");
  await typeCoordinates("55.6798, 12.5906");

  deliverFix({ lat: 55.7, lng: 12.55 });
  await runTimers();

  expect(field.value).toEqual(NYHAVN);
});

test("a pin that is dropped 100 points west of the old one moves the position there", async () => {
  const field = renderField({ initialValue: NYHAVN });
  await pressButton("Move the pin");
  const [start, end] = [0, 100].map((translationX) => ({ translationX, velocityX: 0 }));

  fireGestureHandler(getByGestureTestId("map-pan"), [start, start, end, end]);
  await pressButton("Use this spot");

  expect(field.value.lat).toBeCloseTo(NYHAVN.lat, 6);
  expect(field.value.lng).toBeCloseTo(12.588454, 6);
});

test("leaving the picker keeps the position", async () => {
  const field = renderField();
  await pressButton("Drop a pin");

  await pressButton("Back");

  expect(field.value).toBeNull();
  expect(screen.queryByRole("button", { name: "Use this spot" })).toBeNull();
});
