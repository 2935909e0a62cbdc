import { screen } from "@testing-library/react-native";

/** Returns the titles on screen of the offers that buildCatalogVenue made. */
export function getShownOfferTitles() {
  return screen.queryAllByText(/^Offer \d+$/).map((text) => text.props.children);
}
