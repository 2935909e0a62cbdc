import {
  isEmptyWindow,
  MAX_OFFER_TITLE_LENGTH,
  parseDkkAmount,
  parsePercentage,
  saveOfferSchema
} from "@fyraften/domain";
import * as v from "valibot";

const COPY_SUFFIX = " (copy)";

// The average spend is shown only for a percentage, so hidden text must not block a save.
export const offerFormSchema = v.pipe(
  v.any(),
  v.transform((values) =>
    values.discountType === "percent" ? values : { ...values, avgSpendDkk: null }
  ),
  saveOfferSchema
);

/** Returns the editable fields of `offer`, or of a new offer, as the form's inputs hold them. */
export function getFormValues(offer = {}) {
  return {
    title: offer.title ?? "",
    discountType: offer.discountType ?? "percent",
    discountValue: String(offer.discountValue ?? ""),
    avgSpendDkk: String(offer.avgSpendDkk ?? ""),
    schedules: offer.schedules ?? [],
    endDate: offer.endDate ?? null,
    description: offer.description ?? "",
    terms: offer.terms ?? "",
    menuUrl: offer.menuUrl ?? ""
  };
}

/** Returns the form values of a new offer that copies `offer`, without its end date. */
export function getCopyValues(offer) {
  const copyTitle = `${offer.title}${COPY_SUFFIX}`;
  const title = copyTitle.length <= MAX_OFFER_TITLE_LENGTH ? copyTitle : offer.title;
  return getFormValues({ ...offer, title, endDate: null });
}

export function hasChangedValues(values, initialValues) {
  return JSON.stringify(getFormValues(values)) !== JSON.stringify(getFormValues(initialValues));
}

/** Returns a published offer that shows unfinished form `values`. An unreadable amount is 0. */
export function buildPreviewOffer(values) {
  const parseDiscountValue = values.discountType === "percent" ? parsePercentage : parseDkkAmount;
  return {
    ...values,
    id: "preview",
    status: "published",
    title: values.title.trim() || "Your offer's title",
    discountValue: parseDiscountValue(values.discountValue) ?? 0,
    avgSpendDkk: parseDkkAmount(values.avgSpendDkk),
    schedules: values.schedules.filter((window) => !isEmptyWindow(window))
  };
}
