import { screen } from "@testing-library/react-native";
import { SavingPanel } from "../../src/components/offers/SavingPanel";
import { buildCatalogVenue } from "../support/catalogBuilders";
import { renderComponent } from "../support/renderComponent";

test("a percent offer without an average spend shows a dash as its saving", () => {
  const [offer] = buildCatalogVenue(1, { offerFields: { avgSpendDkk: null } }).offers;

  renderComponent(<SavingPanel offer={offer} />);

  expect(screen.getByText("—")).toBeOnTheScreen();
});
