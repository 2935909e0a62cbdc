import assert from "node:assert/strict";
import { test } from "node:test";
import { formatDiscount, getEstimatedSavingDkk } from "../index.js";

function getPercentSaving(discountValue, avgSpendDkk) {
  return getEstimatedSavingDkk({ discountType: "percent", discountValue, avgSpendDkk });
}

test("20% of an average spend of 400 saves 80", () => {
  assert.equal(getPercentSaving(20, 400), 80);
});

test("a percent offer without an average spend has no estimate", () => {
  assert.deepEqual([getPercentSaving(20, null), getPercentSaving(20, undefined)], [null, null]);
});

test("half an øre rounds up", () => {
  assert.equal(getPercentSaving(1, 100.5), 1.01);
});

for (const discountType of ["fixed", "item"]) {
  test(`the ${discountType} type saves its value whatever the average spend`, () => {
    assert.equal(
      getEstimatedSavingDkk({ discountType, discountValue: 49.5, avgSpendDkk: 400 }),
      49.5
    );
  });
}

test("each discount type has its own text", () => {
  const texts = ["percent", "fixed", "item"].map((discountType) =>
    formatDiscount({ discountType, discountValue: 25 })
  );

  assert.deepEqual(texts, ["25% off", "25 kr off", "Free item"]);
});
