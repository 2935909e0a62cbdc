import { AppText } from "../../components/base/AppText";

/** Starts a group of fields in a long form, and is larger than their labels. */
export function FormSectionHeading({ title }) {
  return (
    <AppText role="heading" variant="heading" style={{ marginTop: 12 }}>
      {title}
    </AppText>
  );
}
