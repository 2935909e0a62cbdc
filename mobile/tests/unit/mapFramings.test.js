import { getViewportRectangle, projectPosition } from "@fyraften/domain";
import { getFramingView } from "../../src/components/map/cameraGeometry";
import { getOverviewFraming } from "../../src/screens/member/map/mapFramings";

const VANLOSE = { lat: 55.687, lng: 12.491 };
const AMAGER_STRAND = { lat: 55.658, lng: 12.632 };

test.each([
  { width: 320, height: 500 },
  { width: 390, height: 760 }
])("at a width of $width the overview spans Vanløse to Amager Strand", (size) => {
  const view = getFramingView(getOverviewFraming([VANLOSE, AMAGER_STRAND], size.width), size);

  const { left, right } = getViewportRectangle({ ...view, ...size }, 0);

  expect(left).toBeLessThan(projectPosition(VANLOSE).x);
  expect(right).toBeGreaterThan(projectPosition(AMAGER_STRAND).x);
});
