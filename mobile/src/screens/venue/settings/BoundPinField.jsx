import { PIN_LENGTH } from "@fyraften/domain";
import { BoundTextField } from "../../../components/forms/BoundFields";
import { FONT_FAMILIES } from "../../../theme/designTokens";

const DIGIT_SPACING = 16;
const PIN_STYLE = {
  fontFamily: FONT_FAMILIES.bold,
  fontSize: 32,
  fontVariant: ["tabular-nums"],
  letterSpacing: DIGIT_SPACING,
  // Balances the spacing that follows the last digit.
  paddingLeft: DIGIT_SPACING,
  textAlign: "center"
};

export function BoundPinField({ form, ...fieldProps }) {
  return (
    <BoundTextField
      form={form}
      name="pin"
      placeholder={"–".repeat(PIN_LENGTH)}
      inputMode="numeric"
      maxLength={PIN_LENGTH}
      autoComplete="off"
      autoFocus
      style={PIN_STYLE}
      onSubmitEditing={form.submit}
      {...fieldProps}
    />
  );
}
