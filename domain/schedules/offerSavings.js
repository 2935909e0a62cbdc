import { formatDkk } from "../common/numberFormats.js";

/** Returns kroner rounded to 2 decimals, or null for a percent offer without `avgSpendDkk`. */
export function getEstimatedSavingDkk({ discountType, discountValue, avgSpendDkk = null }) {
  if (discountType !== "percent") return roundToOre(discountValue);
  return avgSpendDkk === null ? null : roundToOre((avgSpendDkk * discountValue) / 100);
}

/** Returns "25% off", "100 kr off" or "Free item". */
export function formatDiscount({ discountType, discountValue }) {
  if (discountType === "percent") return `${discountValue}% off`;
  if (discountType === "fixed") return `${formatDkk(discountValue)} off`;
  return "Free item";
}

// toPrecision removes the binary error that would round 1.005 * 100 down.
function roundToOre(amountDkk) {
  return Math.round(Number((amountDkk * 100).toPrecision(12))) / 100;
}
