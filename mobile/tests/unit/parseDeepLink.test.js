import { parseDeepLink } from "../../src/utils/parseDeepLink";

test.each([
  ["fyraften://offer/v1/o1", { name: "OfferDetail", params: { venueId: "v1", offerId: "o1" } }],
  ["fyraften://venue/v1/?source=mail", { name: "VenueDetail", params: { venueId: "v1" } }],
  ["fyraften:///event/e1", { name: "EventDetail", params: { eventId: "e1" } }]
])("%s opens its screen", (url, expectedRoute) => {
  expect(parseDeepLink(url)).toEqual(expectedRoute);
});

test.each([
  "fyraften://",
  "fyraften://offer/v1",
  "fyraften://event/a%2Fb",
  "fyraften://event/..",
  "fyraften://constructor/x",
  "https://example.com/venue/v1"
])("%s is ignored", (url) => {
  expect(parseDeepLink(url)).toBeNull();
});
