import { screen } from "@testing-library/react-native";
import { useSchemaForm } from "../../src/hooks/useSchemaForm";
import { getFormValues, offerFormSchema } from "../../src/screens/venue/offers/offerFormValues";
import { OfferPreview } from "../../src/screens/venue/offers/OfferPreview";
import { renderComponent } from "../support/renderComponent";

const NOW = new Date("2027-01-15T20:00+01:00");
const VENUE = { id: "venue", name: "Bar Lanterne", kind: "bar", cuisines: [], active: true };

function BlankOfferPreview({ discountType }) {
  const defaultValues = getFormValues({ discountType });
  const form = useSchemaForm({ schema: offerFormSchema, defaultValues });
  return <OfferPreview form={form} venue={VENUE} now={NOW} />;
}

test.each([
  ["percent", "Your discount"],
  ["fixed", "Your discount"],
  ["item", "Free item"]
])("the preview of a blank %s discount says %s", (discountType, expectedText) => {
  renderComponent(<BlankOfferPreview discountType={discountType} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
