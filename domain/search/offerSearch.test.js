import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  EMPTY_OFFER_FILTERS,
  listLaterDays,
  listOffers,
  matchesSearchQuery,
  matchesVenueFilters,
  searchOffers,
  sortOffersByDistance
} from "../index.js";
import { buildOffer, buildVenue, PROPERTY_OPTIONS } from "../tests/offerBuilders.js";

const FRIDAY_EVENING = new Date("2027-01-15T20:00+01:00");
const LATE_OFFERS = [buildOffer([5, "22:00", "02:00"])];

function getNames(listings) {
  return listings.map(({ venue }) => venue.name);
}

function findNames(venueFields, { query = "", ...filters }) {
  const listings = listOffers(venueFields.map(buildVenue), FRIDAY_EVENING);
  return getNames(
    searchOffers(listings, {
      query,
      filters: { ...EMPTY_OFFER_FILTERS, ...filters },
      now: FRIDAY_EVENING
    })
  );
}

for (const [query, expectedName] of [
  ["soren", "Søren"],
  ["soeren", "Søren"],
  ["kjaer", "Kjær"],
  ["lukasz", "Łukasz"],
  ["holm fre", "Freja Holm"]
]) {
  test(`"${query}" finds the venue ${expectedName}`, () => {
    const venues = ["Søren", "Kjær", "Łukasz", "Freja Holm"].map((name) => ({ name }));

    assert.deepEqual(findNames(venues, { query }), [expectedName]);
  });
}

for (const [fieldName, query, fields] of [
  ["street", "jaegersborg", { address: "Jægersborggade 31" }],
  ["food", "smorre", { cuisines: ["Danish", "Smørrebrød"] }],
  ["neighbourhood", "norrebro", { neighbourhood: "Nørrebro" }],
  ["title", "oyster", { offers: [{ ...LATE_OFFERS[0], title: "Six oysters" }] }]
]) {
  test(`search reads the ${fieldName}`, () => {
    assert.deepEqual(findNames([{}, { name: "Match", ...fields }], { query }), ["Match"]);
  });
}

test("search agrees with matchesSearchQuery for any name and query", () => {
  const generateText = (maxLength) =>
    fc.string({ unit: fc.constantFrom(..."aeoøæÅé .*-'李"), maxLength });

  fc.assert(
    fc.property(generateText(12), generateText(4), (name, query) => {
      const text = `${name} bar Stormgade 14 Indre By Cocktails Late shift cocktails`;
      assert.equal(findNames([{ name }], { query }).length > 0, matchesSearchQuery(text, query));
    }),
    PROPERTY_OPTIONS
  );
});

test("the Now filter keeps live offers", () => {
  const venues = [{ name: "Live" }, { name: "Late", offers: LATE_OFFERS }];

  assert.deepEqual(findNames(venues, { isNowOnly: true }), ["Live"]);
});

test("the Later filter keeps the offers that are live at the chosen instant", () => {
  const venues = [
    { name: "Early", offers: [buildOffer([5, "17:00", "23:00"])] },
    { name: "Late", offers: LATE_OFFERS }
  ];

  assert.deepEqual(findNames(venues, { laterAt: new Date("2027-01-16T01:00+01:00") }), ["Late"]);
});

test("a venue must match one chosen neighbourhood and one chosen cuisine", () => {
  const venues = [
    { name: "Both", neighbourhood: "Valby", cuisines: ["Wine", "Sushi"] },
    { name: "Neighbourhood only", neighbourhood: "Amager" },
    { name: "Cuisine only", cuisines: ["Pizza"] }
  ];
  const filters = { neighbourhoods: ["Valby", "Amager"], cuisines: ["Sushi", "Pizza"] };

  assert.deepEqual(findNames(venues, filters), ["Both"]);
});

test("the favourites filter keeps favourite venues", () => {
  const venues = [{ id: "other" }, { id: "favourite", name: "Favourite" }];
  const filters = { isFavouritesOnly: true, favouriteVenueIds: ["favourite"] };

  assert.deepEqual(findNames(venues, filters), ["Favourite"]);
});

test("a venue without offers matches until a time filter is set", () => {
  const venue = buildVenue({ offers: [] });
  const nowFilters = { ...EMPTY_OFFER_FILTERS, isNowOnly: true };

  assert.equal(matchesVenueFilters(venue, EMPTY_OFFER_FILTERS, FRIDAY_EVENING), true);
  assert.equal(matchesVenueFilters(venue, nowFilters, FRIDAY_EVENING), false);
});

test("live offers come first, then the others by their next start", () => {
  const venues = [
    { name: "Monday", offers: [buildOffer([1, "08:00", "12:00"])] },
    { name: "Late", offers: LATE_OFFERS },
    { name: "Live" }
  ];

  assert.deepEqual(findNames(venues, {}), ["Live", "Late", "Monday"]);
});

test("an offer past its end date is not listed", () => {
  assert.deepEqual(findNames([{ offers: [{ ...LATE_OFFERS[0], endDate: "2027-01-14" }] }], {}), []);
});

test("sorting by distance keeps live offers first", () => {
  const venues = [
    { name: "Far", lat: 55.7 },
    { name: "Near", lat: 55.68 },
    { name: "Nearest but late", lat: 55.67, offers: LATE_OFFERS }
  ].map((fields) => buildVenue({ ...fields, lng: 12.57 }));

  const listings = sortOffersByDistance(listOffers(venues, FRIDAY_EVENING), venues[2]);

  assert.deepEqual(getNames(listings), ["Near", "Far", "Nearest but late"]);
});

test("after midnight the Later choices start with the rest of the night", () => {
  const [firstDay] = listLaterDays(new Date("2027-01-16T03:30+01:00"));

  assert.deepEqual(firstDay, {
    date: "2027-01-15",
    instants: [new Date("2027-01-16T04:00+01:00"), new Date("2027-01-16T05:00+01:00")]
  });
});

test("the Later choices leave out the hour that summer time skips", () => {
  const [saturday] = listLaterDays(new Date("2027-03-27T05:30+01:00"));

  assert.equal(saturday.instants.length, 23);
});
