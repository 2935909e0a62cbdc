/** Completes the venue form as a cocktail bar on Vesterbro called `name`. */
export async function fillVenueDetails(phone, name) {
  await phone.fill("Venue name", name);
  await phone.press("Bar", "radio");
  await phone.press("Food and drink, Choose");
  await phone.press("Cocktails", "checkbox");
  await phone.press("Done");
  await phone.fill("Address", "Istedgade 61");
  await phone.press("Neighbourhood, Choose");
  await phone.press("Vesterbro", "radio");
  await phone.fill("Coordinates", "55.6692, 12.5531");
  await phone.fill("Menu link (optional)", "barlanterne.example/menu");
}
