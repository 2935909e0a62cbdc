import { CITY_BOUNDS, CITY_CENTER, projectPosition } from "@fyraften/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getWorldPoint } from "../../src/components/map/cameraGeometry";
import { getView } from "../../src/components/map/cameraMotion";
import { CityMap } from "../../src/components/map/CityMap";
import { MarkerLayer } from "../../src/components/map/MarkerLayer";
import { useMapController } from "../../src/components/map/useMapController";
import { ZoomButtons } from "../../src/components/map/ZoomButtons";
import { buildCatalogVenue } from "../support/catalogBuilders";
import { renderComponent } from "../support/renderComponent";

const SIZE = { width: 390, height: 760 };
const FINGERS = { x: 100, y: 200 };
const START = projectPosition(CITY_CENTER);
const MARKER_PROPS = {
  venues: [buildCatalogVenue(1, CITY_CENTER)],
  tonightVenueIds: new Set(),
  selectedVenueIds: []
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderMap(zoom) {
  const map = { onRender: jest.fn() };
  function TestMap() {
    map.controller = useMapController({ positions: [CITY_CENTER], maxZoom: zoom });
    return (
      <Profiler id="map" onRender={map.onRender}>
        <CityMap controller={map.controller}>
          <MarkerLayer controller={map.controller} {...MARKER_PROPS} />
        </CityMap>
        <ZoomButtons controller={map.controller} />
      </Profiler>
    );
  }

  renderComponent(<TestMap />);
  fireEvent(screen.getByTestId("city-map"), "layout", { nativeEvent: { layout: SIZE } });
  return { ...map, getView: () => getView(map.controller.camera) };
}

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(3000));
}

async function performGesture(testId, events) {
  await finishAnimations();
  fireGestureHandler(getByGestureTestId(testId), events);
  await finishAnimations();
}

// The first two events begin and activate a gesture, the third moves it, and the last ends it.
function dragMap(translationX, velocityX = 0) {
  const start = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 };
  const end = { ...start, translationX, velocityX };
  return performGesture("map-pan", [start, start, end, end]);
}

function pinchMap(scale) {
  const start = { scale: 1, focalX: FINGERS.x, focalY: FINGERS.y, numberOfPointers: 2 };
  const end = { ...start, scale };
  return performGesture("map-pinch", [start, start, end, end]);
}

function expectSamePoint(point, expectedPoint) {
  expect(Math.hypot(point.x - expectedPoint.x, point.y - expectedPoint.y)).toBeLessThan(0.01);
}

test("a drag moves the map with the finger", async () => {
  const map = renderMap(16);

  await dragMap(120);

  expectSamePoint(map.getView(), { x: START.x - 120, y: START.y });
});

test("a fling carries on after the finger lifts", async () => {
  const map = renderMap(16);

  await dragMap(120, 1500);

  expect(map.getView().x).toBeLessThan(START.x - 200);
});

test("a drag and its momentum stop at the city's edge", async () => {
  const map = renderMap(16);

  await dragMap(100_000, 1500);

  expect(map.controller.getCenter().lng).toBeCloseTo(CITY_BOUNDS.west, 6);
});

test("a pinch keeps the point under the fingers still", async () => {
  const map = renderMap(14);
  const worldPoint = getWorldPoint(map.getView(), FINGERS, SIZE);

  await pinchMap(1.7);

  expectSamePoint(getWorldPoint(map.getView(), FINGERS, SIZE), worldPoint);
});

test.each([
  [1.7, 2],
  [0.4, 8],
  [100, 1],
  [0.001, 32]
])(
  "a pinch by %d at zoom 14 settles on the whole level of resolution %d",
  async (scale, expected) => {
    const map = renderMap(14);

    await pinchMap(scale);

    expect(map.getView().resolution).toBeCloseTo(expected, 9);
  }
);

test("a double tap zooms in one level about the tapped point", async () => {
  const map = renderMap(14);
  const worldPoint = getWorldPoint(map.getView(), FINGERS, SIZE);

  await performGesture("map-double-tap", [FINGERS, FINGERS, FINGERS]);

  expect(map.controller.getZoom()).toBe(15);
  expectSamePoint(getWorldPoint(map.getView(), FINGERS, SIZE), worldPoint);
});

test("Zoom in is disabled once it has reached the last level", async () => {
  renderMap(15);

  fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
  await finishAnimations();

  expect(screen.getByRole("button", { name: "Zoom in" })).toBeDisabled();
});

test("a drag that reveals no new tile or pin renders nothing", async () => {
  const map = renderMap(16);
  await finishAnimations();
  map.onRender.mockClear();

  await dragMap(-20);

  expect(map.controller.viewportStore.getState().x).toBeCloseTo(START.x + 20);
  expect(map.onRender).not.toHaveBeenCalled();
});

test("a pin that is dragged off the screen is unmounted", async () => {
  renderMap(16);
  expect(screen.getByTestId("map-marker")).toBeOnTheScreen();

  await dragMap(400);

  expect(screen.queryByTestId("map-marker")).toBeNull();
});
