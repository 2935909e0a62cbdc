import { MAX_OFFER_TITLE_LENGTH } from "@fyraften/domain";
import { useStore } from "@tanstack/react-form";
import { ActionButton } from "../../../components/base/ActionButton";
import { DiscardChangesSheet } from "../../../components/base/ConfirmSheet";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { BoundTextField, SubmitButton } from "../../../components/forms/BoundFields";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { FormSectionHeading } from "../../shared/FormSectionHeading";
import { DetailFields } from "./DetailFields";
import { DiscountFields } from "./DiscountFields";
import { EndDateField } from "./EndDateField";
import { MissingPinBanner, TakedownBanner } from "./OfferBanners";
import { OfferPreview } from "./OfferPreview";
import { ScheduleField } from "./ScheduleField";
import { useOfferForm } from "./useOfferForm";

/** `offer` is the stored offer that is being edited, and is undefined for a new one. */
export function OfferForm({ venue, offer, initialValues, onBack }) {
  const now = useCurrentTime();
  const { form, submitWithStatus, discardSheetProps } = useOfferForm({
    venueId: venue.id,
    offerId: offer?.id ?? null,
    initialValues
  });
  const isDraft = !offer || offer.status === "draft";
  // This refusal is shown with a link to the PIN screen, and goes away once a PIN is set.
  const isPinRefused = form.failure?.reason === "offer_pin_required";
  const isSavingDraft =
    useStore(form.api.store, (state) => state.values.status === "draft") && form.isSubmitting;

  return (
    <ScreenLayout
      title={offer ? "Edit offer" : "New offer"}
      subtitle={venue.name}
      onBack={onBack}
      headerTrailing={
        isDraft && (
          <ActionButton
            isCompact
            variant="quiet"
            label="Save draft"
            isLoading={isSavingDraft}
            onPress={() => submitWithStatus("draft")}
          />
        )
      }
      footer={
        <>
          {isPinRefused && !venue.hasPin && <MissingPinBanner tone="danger" />}
          <SubmitButton
            form={isPinRefused ? { ...form, failure: null } : form}
            label={isDraft ? "Publish" : "Save changes"}
            isLoading={form.isSubmitting && !isSavingDraft}
            onPress={() => submitWithStatus(isDraft ? "published" : null)}
          />
        </>
      }
    >
      {!venue.hasPin && !isPinRefused && <MissingPinBanner tone="warning" />}
      {Boolean(offer?.takedownNote) && <TakedownBanner note={offer.takedownNote} />}
      <OfferPreview
        form={form}
        venue={venue}
        now={now}
        isPublished={offer?.status === "published"}
      />
      <BoundTextField
        form={form}
        name="title"
        label="Title"
        placeholder="For example Late shift cocktails"
        maxLength={MAX_OFFER_TITLE_LENGTH}
      />
      <DiscountFields form={form} />

      <FormSectionHeading title="When it runs" />
      <ScheduleField form={form} now={now} />
      <EndDateField form={form} now={now} />

      <FormSectionHeading title="Details" />
      <DetailFields form={form} venue={venue} />
      <DiscardChangesSheet {...discardSheetProps} />
    </ScreenLayout>
  );
}
