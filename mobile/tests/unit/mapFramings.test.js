import { getDetailZoom, getViewportRectangle, projectPosition } from "@fyraften/domain";
import { getFramingView } from "../../src/components/map/cameraGeometry";
import { getOverviewFraming } from "../../src/screens/member/map/mapFramings";

const VANLOSE = { lat: 55.687, lng: 12.491 };
const AMAGER_STRAND = { lat: 55.658, lng: 12.634 };
const PIN_RADIUS = 19;

test.each([
  { width: 320, height: 500 },
  { width: 360, height: 700 },
  { width: 390, height: 760 },
  { width: 440, height: 870 }
])("at a width of $width the overview shows whole pins in Vanløse and Amager Strand", (size) => {
  const view = getFramingView(getOverviewFraming([VANLOSE, AMAGER_STRAND]), size);

  const { left, right } = getViewportRectangle({ ...view, ...size }, -PIN_RADIUS);

  expect(left).toBeLessThan(projectPosition(VANLOSE).x);
  expect(right).toBeGreaterThan(projectPosition(AMAGER_STRAND).x);
});

test("at a width of 360 the overview of the whole city keeps the tiles of zoom 12", () => {
  const size = { width: 360, height: 700 };

  const view = getFramingView(getOverviewFraming([VANLOSE, AMAGER_STRAND]), size);

  expect(getDetailZoom(view.resolution)).toBe(12);
});
