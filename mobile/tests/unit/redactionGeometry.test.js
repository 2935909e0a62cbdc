import fc from "fast-check";
import {
  createBox,
  findBoxIndex,
  MIN_BOX_SIZE,
  moveBox,
  resizeBox
} from "../../src/utils/redactionGeometry";

const ROUNDING_ERROR = 1e-9;
const coordinateArbitrary = fc.double({ min: -2, max: 2, noNaN: true });
const pointArbitrary = fc.record({ x: coordinateArbitrary, y: coordinateArbitrary });

test("a drag in any direction gives the box between its corners", () => {
  const box = createBox({ x: 0.75, y: 0.5 }, { x: 0.25, y: 0.25 });

  expect(box).toEqual({ x: 0.25, y: 0.25, width: 0.5, height: 0.25 });
});

test("a level drag gives a box centred on its line", () => {
  const { y, height } = createBox({ x: 0.25, y: 0.5 }, { x: 0.75, y: 0.5 });

  expect([y + height / 2, height]).toEqual([expect.closeTo(0.5), MIN_BOX_SIZE.height]);
});

test("a box stays inside the image however it is drawn, moved and resized", () => {
  fc.assert(
    fc.property(fc.array(pointArbitrary, { minLength: 4, maxLength: 4 }), (points) => {
      const [start, end, moveOffset, resizeOffset] = points;
      const drawnBox = createBox(start, end);
      const movedBox = moveBox(drawnBox, moveOffset);
      for (const { x, y, width, height } of [
        drawnBox,
        movedBox,
        resizeBox(movedBox, resizeOffset)
      ]) {
        expect(Math.min(x, y, width, height)).toBeGreaterThanOrEqual(0);
        expect(Math.max(x + width, y + height)).toBeLessThanOrEqual(1 + ROUNDING_ERROR);
      }
    }),
    { seed: 7 }
  );
});

test("a touch on overlapping boxes finds the topmost", () => {
  const box = { x: 0, y: 0, width: 0.5, height: 0.5 };

  expect(findBoxIndex([box, box], { x: 0.25, y: 0.25 })).toBe(1);
});
