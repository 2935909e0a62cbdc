import fc from "fast-check";
import {
  getImageBounds,
  getImagePoint,
  INITIAL_VIEWPORT,
  MAX_SCALE,
  transformViewport
} from "../../src/screens/applicant/redaction/viewportGeometry";

const LAYOUT = { image: { width: 900, height: 1200 }, frame: { width: 300, height: 400 } };
const ROUNDING_ERROR = 1e-6;

test("the whole proof starts centred in a wider frame", () => {
  const layout = { ...LAYOUT, frame: { width: 400, height: 400 } };

  const bounds = getImageBounds(INITIAL_VIEWPORT, layout);

  expect(bounds).toEqual({ left: 50, top: 0, width: 300, height: 400 });
});

test("a pinch keeps the part of the proof between the fingers in position", () => {
  const focalPoint = { x: 75, y: 100 };

  const viewport = transformViewport(INITIAL_VIEWPORT, { factor: 2, from: focalPoint }, LAYOUT);

  expect(getImagePoint(focalPoint, getImageBounds(viewport, LAYOUT))).toEqual({ x: 0.25, y: 0.25 });
});

test("the zoom stops at its maximum", () => {
  const change = { factor: 100, from: { x: 0, y: 0 } };

  expect(transformViewport(INITIAL_VIEWPORT, change, LAYOUT).scale).toBe(MAX_SCALE);
});

test("the proof fills its frame however it is zoomed and moved", () => {
  const coordinate = fc.integer({ min: -1000, max: 1000 });
  const point = fc.record({ x: coordinate, y: coordinate });
  const factor = fc.double({ min: 0.1, max: 10, noNaN: true });

  fc.assert(
    fc.property(fc.array(fc.record({ factor, from: point, to: point })), (changes) => {
      const viewport = changes.reduce(
        (current, change) => transformViewport(current, change, LAYOUT),
        INITIAL_VIEWPORT
      );
      const { left, top, width, height } = getImageBounds(viewport, LAYOUT);
      const gaps = [
        left,
        top,
        LAYOUT.frame.width - left - width,
        LAYOUT.frame.height - top - height
      ];
      expect(Math.max(...gaps)).toBeLessThan(ROUNDING_ERROR);
    }),
    { seed: 7 }
  );
});
