import { screen } from "@testing-library/react-native";
import { OfferPanel } from "../../src/screens/member/redeem/OfferPanel";
import { buildCatalogVenue } from "../support/catalogBuilders";
import { renderComponent } from "../support/renderComponent";

test.each([
  ["regular", false],
  ["compact", true]
])("the %s Confirm layout shows the terms without a line limit", (_, isCompact) => {
  const venue = buildCatalogVenue(1);
  const [offer] = venue.offers;

  renderComponent(<OfferPanel venue={venue} offer={offer} isCompact={isCompact} />);

  expect(screen.getByText(offer.terms)).not.toHaveProp("numberOfLines");
});
