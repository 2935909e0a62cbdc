import { YStack } from "@tamagui/stacks";
import { useStore } from "@tanstack/react-form";
import { AppText } from "../../../components/base/AppText";
import { OfferCard } from "../../../components/offers/OfferCard";
import { buildPreviewOffer } from "./offerFormValues";

export function OfferPreview({ form, venue, now, isPublished }) {
  const values = useStore(form.api.store, (state) => state.values);
  const offer = buildPreviewOffer(values);
  const isAmountMissing = offer.discountType !== "item" && offer.discountValue === 0;

  return (
    <YStack gap={6}>
      <AppText variant="label" color="foregroundMuted">
        {isPublished ? "What members see" : "What members will see"}
      </AppText>
      <OfferCard
        offer={offer}
        venue={venue}
        now={now}
        discountText={isAmountMissing ? "Your discount" : undefined}
      />
    </YStack>
  );
}
