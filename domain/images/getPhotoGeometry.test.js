import assert from "node:assert/strict";
import test from "node:test";
import fc from "fast-check";
import { getPhotoGeometry } from "./getPhotoGeometry.js";
import { IMAGE_PURPOSES, MAX_IMAGE_SIDES } from "./imageLimits.js";

const side = fc.integer({ min: 1, max: 12000 });
const photo = fc.record({ purpose: fc.constantFrom(...IMAGE_PURPOSES), width: side, height: side });

function assertForEveryPhoto(predicate) {
  fc.assert(
    fc.property(photo, (source) => predicate(source, getPhotoGeometry(source))),
    { seed: 2 }
  );
}

test("a member's photo is the centre square at 1024 pixels", () => {
  assert.deepEqual(getPhotoGeometry({ purpose: "member_photo", width: 3000, height: 4000 }), {
    crop: { originX: 0, originY: 500, width: 3000, height: 3000 },
    size: { width: 1024, height: 1024 }
  });
});

test("a proof is not cropped", () => {
  assert.deepEqual(getPhotoGeometry({ purpose: "proof", width: 3000, height: 4000 }), {
    crop: { originX: 0, originY: 0, width: 3000, height: 4000 },
    size: { width: 1650, height: 2200 }
  });
});

test("the crop lies inside the photo", () => {
  assertForEveryPhoto(
    ({ width, height }, { crop }) =>
      crop.originX + crop.width <= width && crop.originY + crop.height <= height
  );
});

test("each side is at least 1 pixel, and at most the crop's and the purpose's limit", () => {
  assertForEveryPhoto(({ purpose }, { crop, size }) =>
    ["width", "height"].every(
      (key) => size[key] >= 1 && size[key] <= Math.min(crop[key], MAX_IMAGE_SIDES[purpose])
    )
  );
});
