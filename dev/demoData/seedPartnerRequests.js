import { createAccount } from "../fixtures/accountFixtures.js";
import { createPartnerRequest } from "../fixtures/venueFixtures.js";

const PARTNER_REQUESTS = [
  {
    email: "asta@fyraften.test",
    contactName: "Asta Lindqvist",
    message: "We opened in October. Half our late guests are chefs already, so this feels right.",
    name: "Kaj & Kappe",
    kind: "restaurant",
    address: "Sluseholmen 14",
    lat: 55.6462,
    lng: 12.5487,
    neighbourhood: "Sydhavn",
    cuisines: ["Seafood", "Nordic"],
    menuUrl: "kajogkappe.example/menu"
  },
  {
    email: "yusuf@fyraften.test",
    contactName: "Yusuf Demir",
    message: "I own the café with my sister. Ring the shop any morning and ask for me.",
    name: "Morgenfrue",
    kind: "cafe",
    address: "Rentemestervej 57",
    lat: 55.7074,
    lng: 12.5262,
    neighbourhood: "Nordvest",
    cuisines: ["Coffee", "Bakery", "Brunch"]
  },
  {
    email: "ingrid@fyraften.test",
    contactName: "Ingrid Bak",
    name: "Den Sidste Dråbe",
    kind: "bar",
    address: "Valby Langgade 48",
    lat: 55.6662,
    lng: 12.5168,
    neighbourhood: "Valby",
    cuisines: ["Wine"]
  }
];

export async function seedPartnerRequests({ backend }) {
  for (const { email, ...request } of PARTNER_REQUESTS) {
    const requester = await createAccount(backend, { email });
    await createPartnerRequest(backend, { requester, ...request });
  }
}
