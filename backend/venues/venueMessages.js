const SIGN_IN_PARAGRAPH = "Open the Fyraften app and sign in with this e-mail address.";
const SETUP_PARAGRAPH =
  "A short checklist gets you started: add a photo, choose the PIN that your staff will use, and publish your first offer.";

export function buildManagerInvitationMessage(venue) {
  return {
    subject: `${venue.name} is now a Fyraften partner`,
    heading: "Welcome to Fyraften",
    paragraphs: [`The dashboard for ${venue.name} is ready.`, SIGN_IN_PARAGRAPH, SETUP_PARAGRAPH]
  };
}

export function buildStaffInvitationMessage(venue) {
  return {
    subject: `You have been added to ${venue.name} on Fyraften`,
    heading: "You're on the team",
    paragraphs: [
      `You can now manage the offers and events of ${venue.name}, and see which discounts were used.`,
      SIGN_IN_PARAGRAPH,
      "If you don't work there, ignore this message, or sign in and leave from the Venue tab."
    ]
  };
}

export function buildRequestReceivedMessage(request) {
  return {
    subject: `We have your request for ${request.name}`,
    heading: "Thank you",
    paragraphs: [
      `Someone from the club will read your request for ${request.name} by hand.`,
      "We will write again when it is decided. You can also follow it in the app."
    ]
  };
}

export function buildRequestWaitingMessage(request) {
  return {
    subject: `New partner request: ${request.name}`,
    heading: "A venue wants to join",
    paragraphs: [
      `${request.name} in ${request.neighbourhood} has asked to become a partner.`,
      "You will find the request on the Venues tab."
    ]
  };
}

export function buildRequestDeclinedMessage(request, note) {
  return {
    subject: `About your request for ${request.name}`,
    heading: "We can't add your venue yet",
    paragraphs: [
      "You can change your request in the app and send it again. The club left you this note:"
    ],
    quote: note
  };
}

export function buildVenueDeactivatedMessage(venue, note) {
  return {
    subject: `${venue.name} is no longer shown on Fyraften`,
    heading: "Your venue is deactivated",
    paragraphs: [
      `Members can no longer see ${venue.name} or use its offers. Your dashboard and its history are kept.`,
      "The club left you this note:"
    ],
    quote: note
  };
}

export function buildVenueReactivatedMessage(venue) {
  return {
    subject: `${venue.name} is back on Fyraften`,
    heading: "Welcome back",
    paragraphs: [`Members can see ${venue.name} and use its published offers again.`]
  };
}

export function buildVenueWithoutStaffMessage(venue) {
  return {
    subject: `${venue.name} has no staff left`,
    heading: "A venue was deactivated",
    paragraphs: [
      `The last staff member of ${venue.name} deleted their account, so members no longer see the venue.`,
      "To bring it back, open it on the Venues tab, invite a new manager and reactivate it."
    ]
  };
}
