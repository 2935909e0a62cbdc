import { MAX_OFFER_TEXT_LENGTH, MAX_OFFER_TITLE_LENGTH } from "@fyraften/domain";
import { useStore } from "@tanstack/react-form";
import { ActionButton } from "../../../components/base/ActionButton";
import { AppText } from "../../../components/base/AppText";
import { DiscardChangesSheet } from "../../../components/base/ConfirmSheet";
import { ScreenLayout } from "../../../components/base/ScreenLayout";
import { BoundTextField, SubmitButton } from "../../../components/forms/BoundFields";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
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
        <SubmitButton
          form={form}
          hasErrorSummary
          label={isDraft ? "Publish" : "Save changes"}
          isLoading={form.isSubmitting && !isSavingDraft}
          onPress={() => submitWithStatus(isDraft ? "published" : null)}
        />
      }
    >
      {!venue.hasPin && <MissingPinBanner />}
      {Boolean(offer?.takedownNote) && <TakedownBanner note={offer.takedownNote} />}
      <OfferPreview form={form} venue={venue} now={now} />
      <BoundTextField
        form={form}
        name="title"
        label="Title"
        placeholder="Late shift cocktails"
        maxLength={MAX_OFFER_TITLE_LENGTH}
        enterKeyHint="done"
      />
      <DiscountFields form={form} />

      <SectionHeading title="When it runs" />
      <ScheduleField form={form} now={now} />
      <EndDateField form={form} now={now} />

      <SectionHeading title="Details" />
      <BoundTextField
        form={form}
        name="description"
        label="Description (optional)"
        placeholder="What do members get?"
        maxLength={MAX_OFFER_TEXT_LENGTH}
        multiline
      />
      <BoundTextField
        form={form}
        name="terms"
        label="Terms (optional)"
        placeholder="For the member and one guest. Not with other offers."
        maxLength={MAX_OFFER_TEXT_LENGTH}
        multiline
      />
      <BoundTextField
        form={form}
        name="menuUrl"
        label="Menu link (optional)"
        hint={venue.menuUrl && "Leave it empty to show your venue's menu."}
        placeholder="yourvenue.dk/menu"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <DiscardChangesSheet {...discardSheetProps} />
    </ScreenLayout>
  );
}

function SectionHeading({ title }) {
  return (
    <AppText role="heading" variant="heading" style={{ marginTop: 12 }}>
      {title}
    </AppText>
  );
}
