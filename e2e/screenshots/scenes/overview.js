import { DEMO_PIN } from "@fyraften/dev/testLogins.js";
import { openOfferDetail, typePin } from "../../support/redemptionSteps.js";

/** The screens in the README's picture, on the demo data alone. */
export async function captureMemberTour({ openPhone }) {
  const phone = await openPhone({ login: "member" });
  await phone.getText("Live now").waitFor();
  await phone.capture("offers");

  await openOfferDetail(phone, { name: "Bar Lanterne" });
  await phone.capture("offer");
  await phone.press("Use this offer");
  await typePin(phone, DEMO_PIN.slice(0, 2));
  await phone.capture("confirm");

  await phone.restart();
  await phone.openTab("Map");
  await phone.getText("Near me").waitFor();
  await phone.capture("map");
  await phone.openTab("Card");
  await phone.capture("card");
  await phone.openTab("Events");
  await phone.getText("This week").waitFor();
  await phone.capture("events");
  await phone.openTab("Friends");
  await phone.getText("Where they've been").waitFor();
  await phone.capture("friends");
}
