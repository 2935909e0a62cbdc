export function buildTakedownMessage(venue, offer, note) {
  return {
    subject: `An offer at ${venue.name} was taken down`,
    heading: "We took an offer down",
    paragraphs: [
      `Members no longer see “${offer.title}” at ${venue.name}.`,
      "You can edit it on the Offers tab and publish it again. This is the club's note:"
    ],
    quote: note
  };
}
