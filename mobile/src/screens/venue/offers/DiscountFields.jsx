import { formatDkk, getEstimatedSavingDkk } from "@fyraften/domain";
import { useStore } from "@tanstack/react-form";
import { AppText } from "../../../components/base/AppText";
import { ContentCard } from "../../../components/base/ContentCard";
import { BoundChipGroup, BoundTextField } from "../../../components/forms/BoundFields";
import { buildPreviewOffer } from "./offerFormValues";

const TYPE_LABELS = { percent: "Percent", fixed: "Amount", item: "Free item" };
const VALUE_FIELDS = {
  percent: { label: "Percent off", unit: "%", placeholder: "For example 20" },
  fixed: { label: "Amount off", unit: "kr", placeholder: "For example 100" },
  item: { label: "The item's price", unit: "kr", placeholder: "For example 65" }
};

export function DiscountFields({ form }) {
  const discountType = useStore(form.api.store, (state) => state.values.discountType);

  return (
    <>
      <BoundChipGroup
        form={form}
        name="discountType"
        label="Discount"
        options={Object.keys(TYPE_LABELS)}
        labels={TYPE_LABELS}
      />
      <DecimalField form={form} name="discountValue" {...VALUE_FIELDS[discountType]} />
      {discountType === "percent" && (
        <DecimalField
          form={form}
          name="avgSpendDkk"
          label="Average bill (optional)"
          hint="Used only to estimate what a member saves."
          unit="kr"
          placeholder="For example 400"
        />
      )}
      <EstimatedSaving form={form} />
    </>
  );
}

function DecimalField({ unit, ...fieldProps }) {
  return (
    <BoundTextField
      inputMode="decimal"
      trailing={
        <AppText variant="bodyStrong" color="foregroundMuted">
          {unit}
        </AppText>
      }
      {...fieldProps}
    />
  );
}

function EstimatedSaving({ form }) {
  const savingText = useStore(form.api.store, (state) =>
    formatDkk(getEstimatedSavingDkk(buildPreviewOffer(state.values)) || null)
  );

  return (
    <ContentCard
      accessible
      aria-label={`Estimated saving, ${savingText}`}
      variant="muted"
      flexDirection="row"
      alignItems="center"
      justifyContent="space-between"
      paddingVertical={12}
    >
      <AppText>Estimated saving</AppText>
      <AppText variant="heading" style={{ flexShrink: 0 }}>
        {savingText}
      </AppText>
    </ContentCard>
  );
}
