export function buildApprovalMessage({ fullName, memberNumber }) {
  return {
    subject: "Welcome to Fyraften",
    heading: "You're in",
    paragraphs: [
      `Hi ${fullName},`,
      `Your application is approved, and your member number is ${memberNumber}.`,
      "Open Fyraften to see your card and what's on tonight. We've deleted your proof of work."
    ]
  };
}

export function buildRejectionMessage({ fullName, note }) {
  return {
    subject: "Your Fyraften application needs another look",
    heading: "We couldn't approve it yet",
    paragraphs: [
      `Hi ${fullName},`,
      "You can fix your application and send it again from the app. The reviewer left you this note:"
    ],
    quote: note
  };
}
