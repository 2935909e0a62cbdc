// Invented people: fullName, jobRole, workplace, then the portrait's hairStyle, skinIndex and beard.
const ROWS = [
  ["Freja Holm", "bartender", "Bar Måneskin", "long", 0],
  ["Jonas Krogh", "chef", "Salt & Siv", "quiff", 1, true],
  ["Mette Ravn", "manager", "Salt & Siv", "bob", 1],
  ["Søren Kjær", "sommelier", "Vinkælderen", "short", 0, true],
  ["Łukasz Żółć", "chef", "Hotel Havnelys", "short", 1],
  ["Amina Said", "barista", "Mølle Kaffe", "curls", 3],
  ["Marco Rinaldi", "waiter", "Trattoria Sole", "quiff", 2, true],
  ["Anne-Marie O'Neill", "manager", "Hotel Havnelys", "bun", 1],
  ["李明", "chef", "Nudelhuset", "short", 0],
  ["Ida Østergaard", "waiter", "Bistro Birk", "long", 1],
  ["Mikkel Bang", "bartender", "Bar Lanterne", "quiff", 0],
  ["Sofía Herrera", "sommelier", "Vinkælderen", "long", 2],
  ["Yusuf Demir", "chef", "Glød", "short", 2, true],
  ["Clara Winther", "barista", "Mølle Kaffe", "bob", 0],
  ["Emil Lund", "waiter", "Salt & Siv", "curls", 1],
  ["Priya Nair", "chef", "Kardemomme", "bun", 3],
  ["Oskar Lindqvist", "bartender", "Natuglen", "short", 1, true],
  ["Nanna Friis", "waiter", "Bistro Birk", "bun", 0],
  ["Kwame Mensah", "manager", "Glød", "short", 4, true],
  ["Signe Dahl", "sommelier", "Hotel Havnelys", "long", 1],
  ["Tomás Ferreira", "barista", "Kaffe på Hjørnet", "curls", 2, true],
  ["Hana Sato", "chef", "Nudelhuset", "bob", 0],
  ["Rasmus Vinge", "other", "Hotel Havnelys", "quiff", 1],
  ["Leila Haddad", "bartender", "Natuglen", "curls", 2],
  ["Viktor Brandt", "waiter", "Trattoria Sole", "short", 0],
  ["Alma Thygesen", "barista", "Kaffe på Hjørnet", "bun", 1],
  ["Bikash Gurung", "chef", "Kardemomme", "quiff", 2],
  ["Nia Okafor", "waiter", "Glød", "curls", 4],
  ["Asger Møller", "sommelier", "Bistro Birk", "short", 1, true],
  ["Elena Popescu", "other", "Hotel Havnelys", "long", 0]
];

const OUTFITS = {
  bartender: "apron",
  barista: "apron",
  chef: "chefJacket",
  sommelier: "waistcoat",
  waiter: "waistcoat",
  manager: "sweater",
  other: "sweater"
};
const FIRST_MEMBER_TRAITS = {
  backgroundColor: "#F5D799",
  hairColor: "#7A3A2C",
  clothingColor: "#2F7F72",
  hasGlasses: false
};

export const DEMO_MEMBERS = ROWS.map(
  ([fullName, jobRole, workplace, hairStyle, skinIndex, hasBeard = false], index) => ({
    fullName,
    jobRole,
    workplace,
    traits: {
      hairStyle,
      skinIndex,
      hasBeard,
      outfit: OUTFITS[jobRole],
      ...(skinIndex >= 2 && { hairColor: "#2A1F2B" }),
      ...(index === 0 && FIRST_MEMBER_TRAITS)
    }
  })
);
