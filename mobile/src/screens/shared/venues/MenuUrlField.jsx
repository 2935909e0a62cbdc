import { BoundTextField } from "../../../components/forms/BoundFields";

export function MenuUrlField({ form, hint }) {
  return (
    <BoundTextField
      form={form}
      name="menuUrl"
      label="Menu link (optional)"
      hint={hint}
      placeholder="yourvenue.dk/menu"
      inputMode="url"
      autoCapitalize="none"
      autoComplete="url"
      autoCorrect={false}
    />
  );
}
