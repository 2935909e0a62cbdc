import { YStack } from "@tamagui/stacks";
import { useStore } from "@tanstack/react-form";
import { AppText } from "../../../components/base/AppText";
import { OfferCard } from "../../../components/offers/OfferCard";
import { buildPreviewOffer } from "./offerFormValues";

export function OfferPreview({ form, venue, now }) {
  const values = useStore(form.api.store, (state) => state.values);

  return (
    <YStack gap={6}>
      <AppText variant="label" color="foregroundMuted">
        What members see
      </AppText>
      <OfferCard offer={buildPreviewOffer(values)} venue={venue} now={now} />
    </YStack>
  );
}
