export function buildSuspensionMessage({ fullName, note, contactEmail }) {
  return {
    subject: "Your Fyraften membership is suspended",
    heading: "Your membership is suspended",
    paragraphs: [
      `Hi ${fullName},`,
      `Your card, offers and events are paused. If you think this is a mistake, write to ${contactEmail}.`,
      "The club left you this note:"
    ],
    quote: note
  };
}

export function buildReinstatementMessage({ fullName }) {
  return {
    subject: "Your Fyraften membership is active again",
    heading: "Welcome back",
    paragraphs: [
      `Hi ${fullName},`,
      "Your card works again. Open Fyraften to see what's on tonight."
    ]
  };
}
