import { useContext, useEffect, useRef } from "react";
import { getFailureMessage } from "../../utils/getFailureMessage";
import { ActionButton } from "../base/ActionButton";
import { FailureBanner } from "../base/FailureBanner";
import { FieldRegistryContext } from "../base/useFieldRegistry";
import { ChipGroup } from "./ChipGroup";
import { FormField } from "./FormField";
import { TextField } from "./TextField";

// Each component here takes the `form` that useSchemaForm returns.

/** Binds any control to the field `name`. `children` gets `{ value, onChange, isInvalid }`. */
export function BoundField({ form, name, children, ...fieldProps }) {
  const { setInvalidSubmitCount } = useContext(FieldRegistryContext);
  useEffect(
    () => setInvalidSubmitCount(form.invalidSubmitCount),
    [form.invalidSubmitCount, setInvalidSubmitCount]
  );

  // The registry announces the first error of a refused form, instead of every field its own.
  return (
    <form.api.Field name={name}>
      {(field) => {
        const errorMessage = field.state.meta.errors[0]?.message ?? getRefusalMessage(form, name);
        return (
          <FormField errorMessage={errorMessage} isErrorAnnounced={false} {...fieldProps}>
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
  const inputRef = useRef(null);
  return (
    <BoundField
      form={form}
      name={name}
      label={isLabelHidden ? null : label}
      hint={hint}
      inputRef={inputRef}
    >
      {({ value, onChange, isInvalid }) => (
        <TextField
          ref={inputRef}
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

/** The form's main action, below why the last attempt failed, unless a field says so. */
export function SubmitButton({ form, hasRetry = true, ...buttonProps }) {
  const fieldName = form.failure?.details?.field;
  const isShownBesideField = Boolean(fieldName && form.api.getFieldMeta(fieldName));

  return (
    <>
      {!isShownBesideField && (
        <FailureBanner error={form.failure} onRetry={hasRetry ? form.submit : undefined} />
      )}
      <ActionButton isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}

function getRefusalMessage({ failure }, name) {
  return failure?.details?.field === name ? getFailureMessage(failure) : undefined;
}
