import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import * as v from "valibot";
import { useServices } from "../state/ServicesContext";

/**
 * A TanStack form that `schema` validates on submit and, after that, on each change. `onSubmit`
 * gets the schema's output; what it throws becomes `failure`, and the values are kept.
 * `invalidSubmitCount` counts the attempts that failed on a field, here or on the server.
 */
export function useSchemaForm({ schema, defaultValues, onSubmit, onChange }) {
  const { haptics } = useServices();
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const countInvalidSubmit = () => setInvalidSubmitCount((count) => count + 1);
  const submission = useMutation({
    mutationFn: (values) => onSubmit(values),
    onError: () => void haptics.playError()
  });
  useEffect(() => {
    if (submission.error?.details?.field) countInvalidSubmit();
  }, [submission.error]);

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
    onSubmitInvalid() {
      haptics.playWarning();
      countInvalidSubmit();
    },
    onSubmit({ value }) {
      // KeyboardAvoidingView on the next screen would miss a keyboard that is already open.
      Keyboard.dismiss();
      submission.mutate(v.parse(schema, value));
    }
  });
  const hasChanges = useStore(api.store, (state) => !state.isDefaultValue);

  return {
    api,
    hasChanges,
    invalidSubmitCount,
    failure: submission.error,
    isSubmitting: submission.isPending,
    isSubmitted: submission.isSuccess,
    reset() {
      api.reset();
      submission.reset();
    },
    submit() {
      if (!submission.isPending) api.handleSubmit();
    }
  };
}
