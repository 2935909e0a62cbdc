import { useStore } from "@tanstack/react-form";
import { getFailureMessage } from "../../utils/getFailureMessage";
import { ActionButton } from "../base/ActionButton";
import { AlertBanner } from "../base/AlertBanner";
import { FailureBanner } from "../base/FailureBanner";
import { ChipGroup } from "./ChipGroup";
import { FormField } from "./FormField";
import { TextField } from "./TextField";

// Each component here takes the `form` that useSchemaForm returns.

/** Binds any control to the field `name`. `children` gets `{ value, onChange, isInvalid }`. */
export function BoundField({ form, name, children, ...fieldProps }) {
  return (
    <form.api.Field name={name}>
      {(field) => {
        const errorMessage = field.state.meta.errors[0]?.message ?? getRefusalMessage(form, name);
        return (
          <FormField errorMessage={errorMessage} {...fieldProps}>
            {children({
              value: field.state.value,
              onChange: field.handleChange,
              isInvalid: Boolean(errorMessage)
            })}
          </FormField>
        );
      }}
    </form.api.Field>
  );
}

export function BoundTextField({ form, name, label, hint, isLabelHidden = false, ...inputProps }) {
  return (
    <BoundField form={form} name={name} label={isLabelHidden ? null : label} hint={hint}>
      {({ value, onChange, isInvalid }) => (
        <TextField
          label={label}
          value={value}
          isInvalid={isInvalid}
          onChangeText={onChange}
          {...inputProps}
        />
      )}
    </BoundField>
  );
}

export function BoundChipGroup({ options, labels, ...fieldProps }) {
  return (
    <BoundField {...fieldProps}>
      {({ value, onChange }) => (
        <ChipGroup options={options} labels={labels} value={value} onChange={onChange} />
      )}
    </BoundField>
  );
}

/**
 * The form's main action, below why the last attempt failed. A long form sets `hasErrorSummary`,
 * because the field at fault can be scrolled out of view.
 */
export function SubmitButton({ form, hasErrorSummary = false, ...buttonProps }) {
  const isValid = useStore(form.api.store, (state) => state.isValid);
  const fieldName = form.failure?.details?.field;
  const isShownBesideField = Boolean(fieldName && form.api.getFieldMeta(fieldName));

  return (
    <>
      {hasErrorSummary && (!isValid || isShownBesideField) && (
        <AlertBanner tone="danger" message="Check the fields marked in red." />
      )}
      {!isShownBesideField && <FailureBanner error={form.failure} onRetry={form.submit} />}
      <ActionButton isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}

function getRefusalMessage({ failure }, name) {
  return failure?.details?.field === name ? getFailureMessage(failure) : undefined;
}
