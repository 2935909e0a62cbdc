export const VENUE_KIND_LABELS = {
  restaurant: "Restaurant",
  bar: "Bar",
  hotel: "Hotel",
  cafe: "Café"
};

export const VENUE_KINDS = Object.keys(VENUE_KIND_LABELS);

export const NEIGHBOURHOODS = [
  "Indre By",
  "Vesterbro",
  "Nørrebro",
  "Østerbro",
  "Frederiksberg",
  "Christianshavn",
  "Amager",
  "Islands Brygge",
  "Nordhavn",
  "Nordvest",
  "Sydhavn",
  "Valby",
  "Vanløse",
  "Brønshøj"
];

export const CUISINES = [
  "Asian",
  "Bakery",
  "Beer",
  "Brunch",
  "Burgers",
  "Cocktails",
  "Coffee",
  "Danish",
  "French",
  "Grill",
  "Indian",
  "Italian",
  "Mexican",
  "Middle Eastern",
  "Nordic",
  "Pizza",
  "Seafood",
  "Smørrebrød",
  "Sushi",
  "Vegetarian",
  "Wine"
];
