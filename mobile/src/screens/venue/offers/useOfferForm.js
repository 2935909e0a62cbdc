import { toast } from "@tamagui/toast";
import { useStore } from "@tanstack/react-form";
import { useState } from "react";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard";
import { useSchemaForm } from "../../../hooks/useSchemaForm";
import { useServices } from "../../../state/ServicesContext";
import { useCloseScreen } from "../../shared/useCloseScreen";
import { hasChangedValues, offerFormSchema } from "./offerFormValues";

/**
 * The offer editor's form. `submitWithStatus(null)` keeps the stored status, so a save never undoes
 * a colleague's pause. A null `offerId` creates an offer.
 */
export function useOfferForm({ venueId, offerId, initialValues }) {
  const closeScreen = useCloseScreen();
  const { createUuid, functions, haptics } = useServices();
  const [defaultValues] = useState(() => ({
    ...initialValues,
    venueId,
    offerId,
    clientId: createUuid(),
    status: null
  }));

  const form = useSchemaForm({
    schema: offerFormSchema,
    defaultValues,
    async onSubmit(input) {
      await functions.call("saveOffer", input);
      haptics.playSuccess();
      toast(input.status === "published" ? "Offer published" : "Offer saved");
      discardGuard.allowLeaving();
      closeScreen();
    }
  });
  const discardGuard = useDiscardGuard(
    useStore(form.api.store, (state) => hasChangedValues(state.values, defaultValues))
  );

  return {
    form,
    discardSheetProps: discardGuard.sheetProps,
    submitWithStatus(status) {
      form.api.setFieldValue("status", status);
      form.submit();
    }
  };
}
