import { AppText } from "./AppText";

/** A section title that is a row of a virtualised list. */
export function ListHeading({ title }) {
  return (
    <AppText role="heading" variant="subhead" style={{ paddingTop: 8 }}>
      {title}
    </AppText>
  );
}
