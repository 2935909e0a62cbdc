export function buildChangeApprovedMessage({ fullName }) {
  return {
    subject: "Your Fyraften card is updated",
    heading: "Your card is updated",
    paragraphs: [`Hi ${fullName},`, "We've approved your change, and it's on your card now."]
  };
}

export function buildChangeRejectedMessage({ fullName, note }) {
  return {
    subject: "We couldn't update your Fyraften card",
    heading: "Your card stays as it is",
    paragraphs: [
      `Hi ${fullName},`,
      "We couldn't approve your change. Your card keeps working, and you can try again from Edit profile. The reviewer wrote:"
    ],
    quote: note
  };
}
