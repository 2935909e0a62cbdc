import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import * as v from "valibot";
import { useServices } from "../state/ServicesContext";

/**
 * A TanStack form that `schema` validates on submit and, after that, on each change. `onSubmit`
 * gets the schema's output; what it throws becomes `failure`, and the values are kept.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, onChange }) {
  const { haptics } = useServices();
  const submission = useMutation({
    mutationFn: (values) => onSubmit(values),
    onError: () => void haptics.playError()
  });

  const api = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    canSubmitWhenInvalid: true,
    listeners: {
      onChange({ formApi }) {
        if (submission.isError) submission.reset();
        onChange?.(formApi.state.values);
      }
    },
    onSubmitInvalid: () => void haptics.playWarning(),
    onSubmit: ({ value }) => submission.mutate(v.parse(schema, value))
  });

  return {
    api,
    failure: submission.error,
    isSubmitting: submission.isPending,
    isSubmitted: submission.isSuccess,
    submit() {
      if (!submission.isPending) api.handleSubmit();
    }
  };
}
