import Mail from "lucide-react-native/icons/mail";
import { BoundTextField } from "../../../components/forms/BoundFields";

/** The `email` field of a form that sends a code. */
export function EmailField({ form, ...fieldProps }) {
  return (
    <BoundTextField
      form={form}
      name="email"
      icon={Mail}
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      onSubmitEditing={form.submit}
      {...fieldProps}
    />
  );
}
