import { createAccount, createReviewer } from "@fyraften/dev/fixtures/accountFixtures.js";
import { captureRefusals } from "../../support/captureRefusals.js";
import { fillVenueDetails } from "../../support/fillVenueDetails.js";
import { pressRow } from "../../support/pressRow.js";

const LONG_VENUE_NAME =
  "Restaurant and wine bar at the top of the old harbour master's house in Nordhavn";
const LONG_ADDRESS =
  "Ny Carlsberg Vej 140, through the gate and across the second courtyard, 1799 København V";
const LONG_CONTACT_NAME =
  "Anne-Marie Wilhelmina Østergaard-Kristoffersen de la Cruz y Fernández O'Neill";
const LONG_MESSAGE =
  "I manage the bar and the dining room, and answer the phone after 14:00. ".repeat(6);

export async function captureJoining({ backend, openPhone }) {
  const requester = await createAccount(backend);
  const reviewer = await createReviewer(backend);
  const phone = await openPhone();
  await phone.press("Become a partner");
  await phone.signIn(requester);
  await phone.getButton("Describe your venue").waitFor();
  await phone.capture("introduction");

  await phone.press("Describe your venue");
  await phone.capture("form-empty");
  await phone.press("Send request");
  await phone.capture("form-errors");
  await fillVenueDetails(phone, "Natuglen");
  await phone.fill("Your name", "Asta Lindqvist");
  await phone.capture("form-filled");
  await phone.press("Food and drink, Cocktails");
  await phone.capture("form-cuisines");
  await phone.press("Done");
  await captureRefusals(phone, {
    functionName: "submitPartnerRequest",
    buttonName: "Send request",
    reasons: ["partner_request_pending", "partner_request_limit_reached"]
  });
  await phone.press("Send request");
  await phone.getText("Pending").waitFor();
  await phone.capture("pending");

  const decideRequest = async (functionName, input) => {
    const requests = backend.database
      .collection("partnerRequests")
      .where("userId", "==", requester.userId);
    const [request] = await backend.database.list(requests.where("status", "==", "pending"));
    await backend.call(functionName, reviewer, { requestId: request.id, ...input });
  };
  await decideRequest("declinePartnerRequest", {
    note: "We couldn't find a bar at that address. Is the house number right?"
  });
  await phone.getText("Declined").waitFor();
  await phone.capture("declined");

  await phone.press("Change and resend");
  await phone.press("Send request");
  await phone.getText("Pending").waitFor();
  await decideRequest("approvePartnerRequest");
  await phone.getText("Get set up").waitFor();
  await phone.capture("checklist");

  await pressRow(phone, "Choose a PIN");
  await phone.fill("New PIN", "1234");
  await phone.press("Save PIN");
  await phone.capture("weak-pin");
  await phone.fill("New PIN", "8305");
  await phone.press("Save PIN");
  await phone.getText("1 of 3 done").waitFor();
  await phone.capture("checklist-progress");

  await phone.press("Profile");
  await pressRow(phone, "Become a partner");
  await phone.getText("You're a partner").waitFor();
  await phone.capture("approved");
}

export async function captureLongContent({ backend, openPhone }) {
  const phone = await openPhone({ account: await createAccount(backend) });
  await phone.page.getByRole("link", { name: "Become a partner" }).click();
  await phone.press("Describe your venue");
  await fillVenueDetails(phone, LONG_VENUE_NAME);
  await phone.fill("Address", LONG_ADDRESS);
  await phone.fill("Your name", LONG_CONTACT_NAME);
  await phone.fill("Message to the club (optional)", LONG_MESSAGE);
  await phone.capture("form-long-contact");

  await phone.press("Food and drink, Cocktails");
  for (const cuisine of ["Middle Eastern", "Smørrebrød", "Vegetarian"]) {
    await phone.press(cuisine, "checkbox");
  }
  await phone.press("Done");
  await phone.getText("Venue name").scrollIntoViewIfNeeded();
  await phone.capture("form-long-venue");

  await phone.press("Send request");
  await phone.getText("Pending").waitFor();
  await phone.capture("pending-long");
}
