export const DECLINE_PRESETS = {
  "Can't find it": "We couldn't find the venue at that address.",
  "Who are you?": "Please tell us your role at the venue, and how we can reach you there.",
  "Already a partner": "This venue is already a partner. Ask its manager to invite you."
};

export const DEACTIVATION_PRESETS = {
  "Has closed": "We understand that the venue has closed.",
  "Asked to leave": "You asked to leave the club.",
  "Offers refused": "Members tell us that your offers are not being honoured."
};

export const TAKE_DOWN_PRESETS = {
  Misleading: "It does not match what members are given.",
  Unsuitable: "It does not follow the club's terms."
};
